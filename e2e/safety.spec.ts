import { blocksApi } from '@puzzle-swap/domain/blocks';
import { chatApi } from '@puzzle-swap/domain/chat';
import { membersApi } from '@puzzle-swap/domain/members';
import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { swapBetween } from '../apps/server/src/testing/community.ts';
import { PASSWORD } from '../apps/server/src/testing/member.ts';
import { field, openTab, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

test('Check 10: Blocking', async ({ community, open }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const item = await noe.addItem();
  const blocker = await open(noe, `users/${camille.id}`);
  await press(blocker, 'More options');
  await press(blocker, 'Block Camille');
  await press(blocker, 'Block');
  await openTab(blocker, 'Profile');

  const page = await open(camille, `items/${item.id}`);
  await expect(shown(page, 'This is no longer here.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Request swap' })).toHaveCount(0);

  await press(blocker, 'Blocked members');
  await press(blocker, 'Unblock');
  await expect(shown(blocker, 'You have not blocked anyone.')).toBeVisible();
});

test('Check 12: Account deletion', async ({ community, open }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const { swap } = await swapBetween(camille, noe, 'completed');
  await camille.call(reviewsApi.create, { body: { swapId: swap.id, stars: 5 } });
  await camille.addItem({ title: 'Summer bouquet' });
  const [leaver, partner] = [await open(camille, 'profile'), await open(noe)];
  await expect(shown(partner, 'Summer bouquet')).toBeVisible();

  await press(leaver, 'Delete my account');
  await field(leaver, 'Type DELETE to confirm').fill('DELETE');
  await press(leaver, 'Delete for good');
  await expect(leaver.getByRole('button', { name: 'Sign in' })).toBeVisible();

  await openTab(partner, 'Profile');
  await expect(shown(partner, 'Deleted user')).toBeVisible();
  await openTab(partner, 'Table');
  await expect(shown(partner, 'No items match')).toBeVisible();
});

test("a blocked partner's message is hidden until asked for", async ({ community, open }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const { swap } = await swapBetween(camille, noe, 'accepted');
  await camille.call(blocksApi.block, { params: { userId: noe.id } });
  await noe.call(chatApi.send, { params: { id: swap.id }, body: { body: 'Still there?' } });
  const page = await open(camille, `swaps/${swap.id}`);
  await expect(shown(page, 'Show hidden message')).toBeVisible();
  await expect(page.getByText('Still there?').filter({ visible: true })).toHaveCount(0);
  await press(page, 'Show hidden message');
  await expect(shown(page, 'Still there?')).toBeVisible();
});

test('a plain link lets someone who is signed out delete their account', async ({
  community,
  open,
}) => {
  const camille = await community.join('Camille');
  const page = await open(null, 'delete-account');
  await field(page, 'E-mail address').fill(camille.email);
  await field(page, 'Password').fill(PASSWORD);
  await press(page, 'Sign in');
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await press(page, 'Delete for good');
  await expect(shown(page, 'Give your boxes a second life')).toBeVisible();
  await expect(camille.call(membersApi.me)).rejects.toMatchObject({ status: 401 });
});

test('a member goes away, and downloads their data', async ({ community, open }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  await camille.addItem();
  const page = await open(camille, 'profile');
  await page.getByRole('switch', { name: 'Away mode' }).click();
  await expect(shown(page, 'You are away')).toBeVisible();
  await expect.poll(async () => (await camille.call(membersApi.me)).away).toBe(true);
  await expect(shown(await open(noe), 'No items match')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    press(page, /Download my data/),
  ]);
  expect([download.suggestedFilename(), await download.failure()]).toEqual([
    'puzzle-swap.zip',
    null,
  ]);
});
