import { codeIn, listenForMail } from '../../../../scripts/mail-server.ts';

/** Keeps what it receives, after refusing `state.refusals` times. */
export async function startMailServer() {
  const mails = [];
  const state = { refusals: 0, attempts: 0 };
  const { url, close } = await listenForMail((mail) => {
    state.attempts += 1;
    if (state.refusals-- > 0) throw new Error('Try later');
    mails.push(mail);
  });
  return {
    settings: { SMTP_URL: url, PUBLIC_URL: 'http://swap.example' },
    mails,
    state,
    codeFor: (address) => codeIn(mails.findLast(({ to }) => to === address) ?? {}),
    close,
  };
}
