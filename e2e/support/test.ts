import { type BrowserContextOptions, test as base, expect, type Page } from '@playwright/test';
import { REFRESH_TRANSPORT_HEADER } from '@puzzle-swap/domain/auth';
import { type Community, startCommunity } from '../../apps/server/src/testing/community.ts';
import { type Member, PASSWORD } from '../../apps/server/src/testing/member.ts';
import { holdWritesOffline } from './network.ts';

export { expect };

interface Fixtures {
  /** The server's settings, for `test.use`. */
  settings: Record<string, string>;
  community: Community;
  /** Opens the app on a device of its own: signed in as a member, or as a guest given null. */
  open(member: Member | null, path?: string, device?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],

  async community({ settings }, use) {
    const community = await startCommunity(settings);
    await use(community);
    await community.close();
  },

  async open({ browser, community }, use) {
    const contexts = [];
    const crashes = [];
    await use(async (member, path = '', device = {}) => {
      const context = await browser.newContext({ baseURL: `${community.url}/app/`, ...device });
      contexts.push(context);
      await context.addInitScript(holdWritesOffline);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      if (member) await signIn(page, member);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

/** Leaves the device as the sign-in screen would, which has tests of its own. */
async function signIn(page: Page, { email }: Member) {
  const reply = await page.request.post('/auth/sign-in', {
    data: { email, password: PASSWORD },
    headers: { [REFRESH_TRANSPORT_HEADER]: 'cookie' },
  });
  const { user } = await reply.json();
  await page.goto('/health');
  await page.evaluate((me) => localStorage.setItem('member', JSON.stringify(me)), user);
}
