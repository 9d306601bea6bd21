import { accountApi } from '@puzzle-swap/domain/account';
import { chatApi } from '@puzzle-swap/domain/chat';
import { itemsApi } from '@puzzle-swap/domain/items';
import { swapBetween } from '../apps/server/src/testing/community.ts';
import { field, openTab, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

const choose = (page, name) => page.getByRole('radio', { name }).click();

async function decide(page, action, reason, choice?) {
  await press(page, action);
  if (choice) await choose(page, choice);
  await field(page, 'Reason').fill(reason);
  await press(page, 'Confirm');
  await expect(field(page, 'Reason')).toHaveCount(0);
}

test('an item is reported, hidden with a reason, and brought back', async ({ community, open }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const item = await camille.addItem();
  const table = async () => (await noe.call(itemsApi.table)).items;
  const [reporter, moderator] = [
    await open(noe, `items/${item.id}`),
    await open(await community.moderator()),
  ];
  await press(reporter, 'More options');
  await press(reporter, 'Report this item');
  await choose(reporter, 'Scam');
  await field(reporter, 'Tell us more').fill('A shop’s photo');
  await press(reporter, 'Send report');

  await expect(moderator.getByRole('tab', { name: 'Profile' })).toContainText('1');
  await openTab(moderator, 'Profile');
  await press(moderator, /^Moderation/);
  await expect(shown(moderator, 'A shop’s photo')).toBeVisible();
  await decide(moderator, 'Hide item', 'Use your own photos');
  expect(await table()).toEqual([]);

  const owner = await open(camille, 'profile');
  await press(owner, /decisions/);
  await expect(shown(owner, 'Use your own photos')).toBeVisible();

  await openTab(moderator, 'Closed');
  await decide(moderator, 'Undo', 'It was hers');
  expect(await table()).toHaveLength(1);
  await expect(shown(owner, 'Undone: It was hers')).toBeVisible();
});

test('a lost parcel goes to a moderator, whose ruling closes the swap', async ({
  community,
  open,
}) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const { swap } = await swapBetween(camille, noe, 'accepted');
  await camille.act(swap, 'ship');
  await camille.call(chatApi.send, { params: { id: swap.id }, body: { body: 'Posted on Monday' } });
  const page = await open(noe, `swaps/${swap.id}`);
  await expect(shown(page, /Closes on .* if nothing happens/)).toBeVisible();
  await press(page, 'Report a problem');
  await choose(page, 'Never arrived');
  await press(page, 'Send report');
  await expect(shown(page, /With no ruling by/)).toBeVisible();

  const moderator = await open(await community.moderator(), 'moderation');
  await expect(shown(moderator, 'Posted on Monday')).toBeVisible();
  await decide(moderator, 'Cancel swap', 'No proof of posting', 'Camille');
  await expect(shown(page, 'A moderator cancelled the swap: No proof of posting')).toBeVisible();
  await page.goto(`users/${camille.id}`);
  await expect(shown(page, '1 swap failed')).toBeVisible();
});

test('a removed message leaves a thread that is open', async ({ community, open }) => {
  const [camille, noe, moderator] = [
    await community.join('Camille'),
    await community.join('Noé'),
    await community.moderator(),
  ];
  const { swap } = await swapBetween(camille, noe);
  const message = await noe.call(chatApi.send, {
    params: { id: swap.id },
    body: { body: 'Pay me first' },
  });
  const page = await open(camille, `swaps/${swap.id}`);
  await expect(shown(page, 'Pay me first')).toBeVisible();
  await moderator.decide(await camille.report('message', message), 'remove_message');
  await expect(shown(page, 'Removed by a moderator')).toBeVisible();
  await expect(page.getByText('Pay me first').filter({ visible: true })).toHaveCount(0);
});

test('inboxes open when partners are suspended or deleted, with nothing of theirs live', async ({
  community,
  open,
}) => {
  const [camille, noe, ines, moderator] = [
    await community.join('Camille'),
    await community.join('Noé'),
    await community.join('Inès'),
    await community.moderator(),
  ];
  const { swap } = await swapBetween(camille, noe, 'accepted');
  await noe.act(swap, 'ship');
  await swapBetween(camille, ines);
  const suspended = await open(noe);
  await expect(shown(suspended, 'The table')).toBeVisible();
  await moderator.decide(await camille.report('user', noe), 'suspend_user');
  await ines.call(accountApi.remove, { body: { confirm: 'DELETE' } });
  await community.runJobs();
  await expect(shown(suspended, 'Against the rules')).toBeVisible();
  await expect(shown(suspended, 'Download my data')).toBeVisible();

  const page = await open(camille, 'swaps');
  await openTab(page, 'Past');
  await expect(shown(page, 'Deleted user')).toBeVisible();
  await openTab(page, 'Incoming');
  await press(page, /Noé/);
  await expect(page.getByRole('button', { name: 'Confirm received' })).toBeEnabled();
  await expect(page.getByRole('button', { name: 'Corner bakery', exact: true })).toBeDisabled();
  await expect(shown(page, 'Suspended')).toBeVisible();
  await expect(page.getByRole('button', { name: /Noé Suspended/ })).toHaveCount(0);
  await expect(page.getByRole('button', { name: /Mark shipped|We met/ })).toHaveCount(0);
  await expect(field(page, 'Message')).toHaveCount(0);
});
