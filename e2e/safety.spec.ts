import { reviewsApi } from '@puzzle-swap/domain/reviews';
import { swapBetween } from '../apps/server/src/testing/community.ts';
import { field, openTab, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

test('Check 10: Blocking', async ({ community, open }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const item = await noe.addItem();
  const blocker = await open(noe, `users/${camille.id}`);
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
