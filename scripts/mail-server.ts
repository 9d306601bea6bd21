import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = Omit<ParsedMail, 'to'> & { to: string };

/** A real SMTP server on loopback. It refuses a mail for which `receive` throws. */
export async function listenForMail(receive: (mail: ReceivedMail) => unknown) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join();
      simpleParser(stream)
        .then((mail) => receive({ ...mail, to }))
        .then(() => done(), done);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}

export const codeIn = ({ text }: ReceivedMail) => text?.match(/^\d{8}$/m)?.[0];

/** For development and the demo: each mail becomes a text file. */
export function writeMailTo(folder: string) {
  let count = 0;
  return listenForMail(async ({ to, subject, text }) => {
    await mkdir(folder, { recursive: true });
    const file = join(folder, `${Date.now()}-${++count}.txt`);
    await writeFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}`);
  });
}
