import { chatApi } from '@puzzle-swap/domain/chat';
import { swapBetween } from '../apps/server/src/testing/community.ts';
import { choosePhoto, field, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

async function swapAt(community, state) {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const { swap, wanted } = await swapBetween(camille, noe, state);
  return { camille, noe, swap, wanted, thread: `swaps/${swap.id}` };
}

async function confirm(page, action) {
  await press(page, action);
  await press(page, 'Confirm');
}

test('Check 5: Sending a request', async ({ community, open }) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  await camille.addItem({ title: 'Alpine lake' });
  await noe.addItem({ title: 'Corner bakery' });
  const [owner, seeker] = [await open(camille, 'swaps'), await open(noe)];
  await press(seeker, /Alpine lake/);
  await press(seeker, 'Request swap');
  await seeker.getByRole('checkbox', { name: 'Corner bakery' }).click();
  await press(seeker, 'Send request');
  await expect(owner.getByRole('status')).toHaveText('Noé requested “Alpine lake”');
  await expect(owner.getByRole('tab', { name: 'Incoming' })).toHaveText('Incoming1');
  await expect(shown(seeker, 'Waiting for Camille to answer')).toBeVisible();
  await expect(seeker.getByRole('button', { name: 'Corner bakery' })).toBeVisible();
});

test('Check 6: Acceptance side effects', async ({ community, open }) => {
  const { camille, noe, wanted, thread } = await swapAt(community, 'pending');
  const ines = await community.join('Inès');
  const rival = await open(ines, `swaps/${(await ines.request([wanted])).id}`);
  const [owner, seeker] = [await open(camille, thread), await open(noe, 'box')];
  await press(owner, 'Accept');
  await expect(shown(rival, '“Alpine lake” went to another swap')).toBeVisible();
  await expect(shown(rival, 'Declined')).toBeVisible();
  await expect(shown(seeker, 'In swap · 1')).toBeVisible();
  await owner.goto('box');
  await expect(shown(owner, 'In swap · 1')).toBeVisible();
});

test('Check 7: Completion and reviews', async ({ community, open }) => {
  const { camille, noe, thread } = await swapAt(community, 'accepted');
  const [owner, seeker] = [await open(camille, thread), await open(noe, thread)];
  await press(owner, 'Mark shipped');
  await expect(seeker.getByRole('button', { name: 'Confirm received' })).toBeVisible();
  await press(seeker, 'Mark shipped');
  await expect(shown(owner, 'Confirm when you have it')).toBeVisible();
  await confirm(owner, 'Confirm received');
  await expect(shown(owner, 'Waiting for Noé')).toBeVisible();
  await seeker.reload();
  await confirm(seeker, 'Confirm received');
  for (const page of [owner, seeker]) {
    await expect(page.getByRole('button', { name: 'Leave a review' })).toBeVisible();
    await expect(shown(page, '1 swap ·')).toBeVisible();
  }
});

test('Check 8: Review limits', async ({ community, open }) => {
  const { camille, thread } = await swapAt(community, 'completed');
  const page = await open(camille, thread);
  await press(page, 'Leave a review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await field(page, 'Comment').fill('All there');
  await press(page, 'Publish review');
  await expect(shown(page, '★ 4.0')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Leave a review' })).toHaveCount(0);
  await press(page, /★ 4.0/);
  await expect(shown(page, 'All there')).toBeVisible();
});

test('Check 9: Contact warning', async ({ community, open }) => {
  const { camille, noe, swap, thread } = await swapAt(community, 'pending');
  const [owner, seeker] = [await open(camille, thread), await open(noe, thread)];
  await field(seeker, 'Message').fill('call me 0612345678');
  await press(seeker, 'Send');
  await expect(shown(seeker, 'Share contact details?')).toBeVisible();
  expect((await camille.swap(swap)).lastMessage.kind).toBe('system');
  await press(seeker, 'Send anyway');
  await expect(shown(owner, 'call me 0612345678')).toBeVisible();
  await choosePhoto(owner, 'Add a photo');
  await press(owner, 'Send');
  await expect(seeker.getByRole('button', { name: 'Enlarge the photo' })).toBeVisible();
});

test('a counter-offer makes it a gift, which the requester accepts and collects', async ({
  community,
  open,
}) => {
  const { camille, noe, thread } = await swapAt(community, 'pending');
  const [owner, seeker] = [await open(camille, thread), await open(noe, thread)];
  await press(owner, 'Propose change');
  await owner.getByRole('checkbox', { name: 'Corner bakery' }).click();
  await press(owner, 'Send proposal');
  await expect(shown(owner, 'Waiting for Noé to answer')).toBeVisible();
  await expect(owner.getByRole('button', { name: 'Accept' })).toHaveCount(0);
  await press(seeker, 'Accept');
  await confirm(seeker, 'We met and swapped');
  await expect(shown(owner, 'The swap is complete')).toBeVisible();
});

test('with sockets blocked, messages come by polling and a stale action is explained', async ({
  community,
  open,
}) => {
  const { camille, noe, swap, thread } = await swapAt(community, 'pending');
  const page = await open(camille);
  await page.routeWebSocket(/stream/, (socket) => socket.close());
  await page.goto(thread);
  await press(page, 'Decline');
  await noe.call(chatApi.send, { params: { id: swap.id }, body: { body: 'Still there?' } });
  await expect(shown(page, 'Still there?')).toBeVisible();
  await noe.act(swap, 'propose', { offeredItemIds: [] });
  await press(page, 'Confirm');
  await expect(shown(page, 'The swap has just changed.')).toBeVisible();
});
