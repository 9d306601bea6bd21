import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback, which keeps what it receives. */
export async function startMailServer() {
  const mails = [];
  const state = { refusals: 0, attempts: 0 };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, done) {
      const mail = await simpleParser(stream);
      state.attempts += 1;
      if (state.refusals-- > 0) return done(new Error('Try later'));
      mails.push({ ...mail, to: session.envelope.rcptTo.map(({ address }) => address).join() });
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      PUBLIC_URL: 'http://swap.example',
    },
    mails,
    state,
    codeFor: (address) => mails.findLast(({ to }) => to === address)?.text.match(/^\d{8}$/m)?.[0],
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
