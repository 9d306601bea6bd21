import { authApi } from '@puzzle-swap/domain/auth';
import { membersApi } from '@puzzle-swap/domain/members';
import { PASSWORD } from '../apps/server/src/testing/member.ts';
import { choosePhoto, field, openTab, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

test('Check 1: New user and empty box', async ({ community, open }) => {
  const page = await open(null, '', { permissions: [] });
  for (const name of ['Next', 'Next', 'Create an account']) await press(page, name);
  await field(page, 'E-mail address').fill('camille@example.org');
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Create an account');
  await field(page, 'Display name').fill('Camille');
  await press(page, 'Use my location');
  await expect(shown(page, 'Type your city instead')).toBeVisible();
  await press(page, 'Start swapping');
  await expect(shown(page, 'Pick a city from the suggestions')).toBeVisible();
  await field(page, 'City').fill('Lyon');
  await page
    .getByRole('button', { name: /^Lyon.*France/ })
    .first()
    .click();
  await press(page, 'Start swapping');
  await openTab(page, 'Box');
  await expect(shown(page, 'Your box is empty — add your first item.')).toBeVisible();
  const { user } = await community.guest.call(authApi.signIn, {
    body: { email: 'camille@example.org', password: PASSWORD },
  });
  expect(user.geohash5).toBe('u05kq');
});

test('Check 11: Language switch', async ({ community, open }) => {
  const camille = await community.join('Camille');
  const page = await open(camille, 'profile');
  await page.getByRole('radio', { name: 'Français' }).click();
  await expect(page.getByRole('tab')).toHaveText([
    'Table',
    'Boîte',
    'Envies',
    'Échanges',
    'Profil',
  ]);
  await expect(shown(page, 'Se déconnecter')).toBeVisible();
  await expect.poll(async () => (await camille.call(membersApi.me)).language).toBe('fr');
});

test('a member signs out, is told of a wrong password, and signs in again', async ({
  community,
  open,
}) => {
  const camille = await community.join('Camille');
  const page = await open(camille, 'profile');
  await press(page, /Sign out/);
  await press(page, 'Sign in');
  await field(page, 'E-mail address').fill(camille.email);
  await field(page, 'Password').fill('not the one');
  await press(page, 'Sign in');
  await expect(shown(page, 'The address or the password is wrong')).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await expect(page.getByRole('tab', { name: 'Box' })).toBeVisible();
});

test('a profile takes a photo and a position, and a taken name stays in its field', async ({
  community,
  open,
}) => {
  await community.join('Éloïse');
  const camille = await community.join('Camille');
  const brussels = { latitude: 50.8505, longitude: 4.3488 };
  const page = await open(camille, 'edit-profile', {
    permissions: ['geolocation'],
    geolocation: brussels,
  });
  await choosePhoto(page, 'Choose a photo');
  await expect(shown(page, 'Remove photo')).toBeVisible();
  await press(page, 'Use my location');
  await expect(field(page, 'City')).toHaveValue('Around my position');
  await field(page, 'Display name').fill('eloise');
  await press(page, 'Save');
  await expect(shown(page, 'Another member has this name.')).toBeVisible();
  await expect(field(page, 'Display name')).toHaveValue('eloise');
  await field(page, 'Display name').fill('Camille B');
  await press(page, 'Save');
  await expect
    .poll(() => camille.call(membersApi.me))
    .toMatchObject({ displayName: 'Camille B', geohash5: 'u1516', avatarUrl: expect.any(String) });
});
