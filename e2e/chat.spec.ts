import { chatApi } from '@puzzle-swap/domain/chat';
import { swapsApi } from '@puzzle-swap/domain/swaps';
import { swapBetween } from '../apps/server/src/testing/community.ts';
import { field, press, shown } from './support/steps.ts';
import { expect, test } from './support/test.ts';

test('the composer grows, keeps what is too long, and takes the room that it needs', async ({
  community,
  open,
}) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const { swap } = await swapBetween(camille, noe);
  const page = await open(camille, `swaps/${swap.id}`);
  const composer = field(page, 'Message');
  const height = async () => (await composer.boundingBox()).height;
  const oneLine = await height();

  await composer.fill('a'.repeat(2001));
  await composer.press('Enter');
  await expect(shown(page, 'Use at most 2,000 characters.')).toBeVisible();
  await expect(composer).toHaveValue('a'.repeat(2001));
  await composer.fill('Saturday');
  await composer.press('Shift+Enter');
  await composer.pressSequentially('at ten');
  expect(await height()).toBeGreaterThan(oneLine);
  await composer.press('Enter');
  await expect.poll(height).toBe(oneLine);
  await expect
    .poll(async () => (await noe.call(chatApi.messages, { params: { id: swap.id } })).items.at(-1))
    .toMatchObject({ body: 'Saturday\nat ten' });

  // As a phone's keyboard leaves it.
  await page.setViewportSize({ width: 390, height: 420 });
  await expect(page.getByRole('button', { name: 'Accept' })).toHaveCount(0);
  await expect(shown(page, 'at ten')).toBeInViewport();
  await press(page, /Your turn/);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});

test('a message stays unread while its thread is open in a hidden tab', async ({
  community,
  open,
}) => {
  const [camille, noe] = [await community.join('Camille'), await community.join('Noé')];
  const { swap } = await swapBetween(camille, noe);
  const page = await open(camille, `swaps/${swap.id}`);
  const unread = async () => (await camille.call(swapsApi.badges)).unreadMessages;
  const setVisibility = (value) =>
    page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }, value);
  await expect.poll(unread).toBe(0);

  await setVisibility('hidden');
  for (const body of ['Are you there?', 'Saturday, then']) {
    await noe.call(chatApi.send, { params: swap, body: { body } });
    await expect(shown(page, body)).toBeVisible();
  }
  expect(await unread()).toBe(2);
  await setVisibility('visible');
  await expect.poll(unread).toBe(0);
});

test("times are written as in the device's region", async ({ community, open }) => {
  const oliver = await community.join('Oliver');
  const noe = await community.join('Noé', { language: 'fr' });
  const { swap } = await swapBetween(oliver, noe);
  for (const [member, locale, time] of [
    [oliver, 'en-GB', / · \d\d:\d\d$/],
    [oliver, 'en-US', / · \d+:\d\d\s[AP]M$/],
    [noe, 'fr-CA', / · \d+\sh\s\d\d$/],
  ]) {
    const page = await open(member, `swaps/${swap.id}`, { locale });
    await expect(shown(page, time)).toBeVisible();
  }
});
