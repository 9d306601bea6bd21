import { globSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import { startCommunity } from '../../apps/server/src/testing/community.ts';
import { startMailServer } from '../../apps/server/src/testing/smtp.ts';
import { press } from '../support/steps.ts';
import { test as base, expect } from '../support/test.ts';
import { doubleText, findClipped, findSplitWords, reportBlockedRequests } from './inspect.ts';
import { STOPS } from './stops.ts';
import { populate } from './world.ts';

/** A folder. Given one, the tour also photographs each stop. */
const { SCREENSHOTS } = process.env;

const VIEWS = [
  { width: 1280, height: 800, theme: 'light' },
  { width: 1280, height: 800, theme: 'dark' },
  { width: 360, height: 1300, theme: 'dark' },
  { width: 360, height: 740, theme: 'light' },
] as const;

// One community serves every stop, so no stop may change more than what has been read.
const test = base.extend({
  world: [
    async ({ browser: _ }, use) => {
      const smtp = await startMailServer();
      const community = await startCommunity({
        ...smtp.settings,
        HOST_CONTACT: 'club@example.org',
      });
      await use({ community, ...(await populate(community, smtp)) });
      await community.close();
      await smtp.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  community: ({ world }, use) => use(world.community),
});

async function settle(page) {
  await page.getByRole('main').or(page.getByRole('dialog')).first().waitFor();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(async () => {
    for (const _ of [1, 2, 3]) await new Promise(requestAnimationFrame);
    await Promise.allSettled(
      document
        .getAnimations()
        .filter(({ effect }) => effect.getTiming().iterations === 1)
        .map(({ finished }) => finished),
    );
  });
}

async function expectAccessible(page, view: string) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
    );
  expect.soft(serious, view).toEqual([]);
}

async function expectFocusHeld(page) {
  const sheet = page.getByRole('dialog');
  const controls = await sheet.locator('button, input, textarea, [tabindex="0"]').count();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let step = 0; step < controls + 2; step++) {
      await page.keyboard.press(key);
      expect(await sheet.evaluate((element) => element.contains(document.activeElement))).toBe(
        true,
      );
    }
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toHaveCount(0);
}

for (const { name, route, of, as = 'me', steps = [], sheet } of STOPS) {
  test(sheet ? `the ${name} sheet` : `the ${name} screen`, async ({ world, open }) => {
    const page = await open(world.people[as], '../health');
    const origins = new Set();
    page.context().on('request', (request) => origins.add(new URL(request.url()).origin));
    await page.addInitScript(reportBlockedRequests);
    const address = `./${route.replace('[id]', world.things[of]?.id)}`;
    await page.goto(address);
    await settle(page);
    await expect(page).toHaveURL(({ pathname }) =>
      `${pathname}/`.startsWith(address.replace('.', '/app').split('?')[0]),
    );
    for (const step of steps) await (typeof step === 'function' ? step(page) : press(page, step));
    if (sheet) await page.getByRole('dialog').waitFor();

    async function look(view: string) {
      await settle(page);
      if (SCREENSHOTS) await page.screenshot({ path: `${SCREENSHOTS}/${view}/${name}.png` });
      expect.soft(await page.evaluate(findClipped), `clipped at ${view}`).toEqual([]);
      expect.soft(await page.evaluate(findSplitWords), `split at ${view}`).toEqual([]);
    }
    for (const { theme, ...size } of VIEWS) {
      await page.setViewportSize(size);
      await page.emulateMedia({ colorScheme: theme });
      await look(`${size.width}-${theme}`);
      await expectAccessible(page, `${size.width}-${theme}`);
    }
    await page.evaluate(doubleText);
    await look('360-large-text');
    if (sheet) await expectFocusHeld(page);
    origins.delete('null');
    expect([...origins]).toEqual([world.community.url]);
  });
}

test('the tour stops at every route', () => {
  const routes = globSync('**/[a-z[]*.tsx', { cwd: 'apps/mobile/src/app' }).map((file) =>
    file.replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, ''),
  );
  const visited = STOPS.map(({ route, leadsTo = route }) => leadsTo.split('?')[0]);
  expect(routes).toContain('items/[id]');
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});
