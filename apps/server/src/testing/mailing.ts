import { authApi } from '@puzzle-swap/domain/auth';
import { onTestFinished } from 'vitest';
import { startMailServer } from './smtp.ts';
import { communityWith } from './test.ts';

/** A community that sends mail. Reading the mail first waits for what is on its way. */
export async function communityWithMail() {
  const smtp = await startMailServer();
  onTestFinished(smtp.close);
  const community = await communityWith(smtp.settings);
  const codeFor = (address) => community.context.settle().then(() => smtp.codeFor(address));
  return {
    community,
    smtp,
    codeFor,

    /** Takes the mail that has arrived since the last call. */
    newMail: () => community.context.settle().then(() => smtp.mails.splice(0)),

    async joinConfirmed(name?, options?) {
      const member = await community.join(name, options);
      await member.call(authApi.confirmEmail, { body: { code: await codeFor(member.email) } });
      smtp.mails.length = 0;
      return member;
    },
  };
}
