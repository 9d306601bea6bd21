import { membersApi } from '@puzzle-swap/domain/members';
import { wishesApi } from '@puzzle-swap/domain/wishes';
import { loopOf } from '../apps/server/src/testing/community.ts';
import { field, openTab, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

test('three members go from wishes to a completed circle', async ({ community, open }) => {
  test.slow();
  const members = [
    await community.join('Noé'),
    await community.join('Inès'),
    await community.join('Camille'),
  ];
  const titles = ['Island traders', 'Paris by night', 'Alpine lake'];
  const items = await Promise.all(
    members.map((member, index) => member.addItem({ title: titles[index] })),
  );
  const [noe, ines, camille] = [
    await open(members[0], `items/${items[2].id}`),
    await open(members[1], 'wishes'),
    await open(members[2], `items/${items[1].id}`),
  ];
  await press(ines, 'Add a wish');
  await field(ines, 'Words').fill('island');
  await press(ines, 'Save');
  await expect(shown(ines, '1 on the table')).toBeVisible();
  for (const [index, page] of [
    [0, noe],
    [2, camille],
  ]) {
    await press(page, 'Add to my wishes');
    await expect
      .poll(async () => (await members[index].call(wishesApi.list)).items)
      .toHaveLength(1);
    await press(page, 'Back');
  }

  await openTab(noe, 'Wishes');
  await expect(shown(noe, 'Inès gives “Paris by night”')).toBeVisible();
  await press(noe, 'Start this circle');
  await expect(shown(noe, 'Waiting for 2 more members')).toBeVisible();
  await openTab(ines, 'Matches');
  await openTab(camille, 'Wishes');
  for (const page of [ines, camille]) {
    await press(page, /will you join this circle/);
    await press(page, 'Agree');
  }

  const pages = [noe, ines, camille];
  for (const page of pages) {
    await press(page, /^Give to/);
    await press(page, 'Mark shipped');
    await expect(shown(page, 'You shipped the parcel')).toBeVisible();
    await press(page, 'Back');
  }
  for (const page of pages) {
    await press(page, /^Receive from/);
    await press(page, 'Confirm received');
    await press(page, 'Confirm');
    await expect(shown(page, 'Leave a review')).toBeVisible();
  }
  await press(noe, 'Back');
  await expect(shown(noe, 'The circle is complete')).toBeVisible();
  for (const member of members) expect((await member.call(membersApi.me)).completedSwaps).toBe(1);
});

test('a direct match opens a filled-in request, with the wanted item first', async ({
  community,
  open,
}) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  await loopOf([camille, noe]);
  await camille.addItem({ title: 'Newer, and unwanted' });
  const page = await open(camille, 'wishes');
  await press(page, 'Propose this swap');
  await expect(page.getByRole('checkbox').first()).toHaveText('Island tradersWants this item');
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await press(page, 'Send request');
  await expect(shown(page, 'Waiting for Noé to answer')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Accept' })).toHaveCount(0);
});

test('a search saved as a wish raises an alert that leads to the listing', async ({
  community,
  open,
}) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const page = await open(camille);
  await page.getByPlaceholder('Title, brand or set number').fill('lighthouse');
  await press(page, 'Save as a wish');
  await expect(shown(page, 'Saved in your wishes')).toBeVisible();
  await noe.addItem({ title: 'Lighthouse at dusk' });
  await press(page, /meets one of your wishes/);
  await press(page, /^lighthouse.*1 new/);
  await expect(shown(page, 'Lighthouse at dusk')).toBeVisible();
});
