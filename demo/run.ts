import { rmSync } from 'node:fs';
import { listeningUrl, readConfig } from '../apps/server/src/config.ts';
import { writeMailTo } from '../scripts/mail-server.ts';
import { CAST, PASSWORD, playStory } from './story.ts';

const DATA_DIR = './data-demo';
const MAIL_DIR = `${DATA_DIR}/mail`;

// Imported late, after the story's pictures are drawn.
const { startServer } = await import('../apps/server/src/app.ts');

// Only the address comes from the environment, so the demo can never touch a real community.
const { PORT, HOST } = process.env;
rmSync(DATA_DIR, { recursive: true, force: true });
const mail = await writeMailTo(MAIL_DIR);
const server = await startServer(
  readConfig({
    PORT,
    HOST,
    DATA_DIR,
    SMTP_URL: mail.url,
    PUBLIC_URL: listeningUrl(readConfig({ PORT, HOST })),
    HOST_CONTACT: 'host@example.org',
    LOG_LEVEL: 'warn',
  }),
);
await playStory(server.url, () =>
  server.context.write(async ({ db }) => {
    await db.updateTable('users').set({ emailState: 'confirmed' }).execute();
    await db
      .updateTable('users')
      .set({ isModerator: 1 })
      .where('email', '=', CAST.camille.email)
      .execute();
  }),
);

console.log(`\nThe demo is at ${server.url}/app/ and starts afresh each time.`);
console.log(`Sign in with the password "${PASSWORD}" as:`);
for (const { email, language } of Object.values(CAST)) console.log(`  ${email} (${language})`);
console.log(`${CAST.camille.displayName} is the moderator. Mail is written to ${MAIL_DIR}.`);
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => server.close().then(mail.close));
