import { Readable } from 'node:stream';
import { errors, MINUTE, toTimestamp } from '@puzzle-swap/domain/core';
import { authorize, type Caller } from '../../http/authenticate.ts';
import type { Context, Read } from '../../kernel/context.ts';
import { meView } from '../members/views.ts';
import { photoPath } from '../photos/storage.ts';
import { recordsOf } from './records.ts';

const LINK_LIFETIME = 5 * MINUTE;

/** A link rather than a reply, so that the browser saves the archive instead of the app holding it. */
export function archiveLink({ clock, secret }: Read, { sessionId }: Caller): string {
  const expires = clock.now() + LINK_LIFETIME;
  return `/archives/${sessionId}?expires=${expires}&signature=${secret.sign('archive', `${sessionId} ${expires}`)}`;
}

const withTimestamps = (key: string, value: unknown) =>
  key.endsWith('At') && typeof value === 'number' ? toTimestamp(value) : value;

export async function openArchive(
  context: Context,
  sessionId: string,
  { expires, signature }: { expires: number; signature: string },
) {
  const { clock, db, files, secret } = context;
  if (expires < clock.now() || !secret.verify('archive', `${sessionId} ${expires}`, signature))
    throw errors.not_found();
  const member = await authorize(db, sessionId, 'account');

  const zip = new (await import('yazl')).ZipFile();
  const archive = zip.outputStream as Readable;
  zip.on('error', (error) => archive.destroy(error));
  const records = {
    profile: await meView(context, member),
    ...(await recordsOf(context, member.id)),
  };
  for (const [name, content] of Object.entries(records)) {
    zip.addBuffer(Buffer.from(JSON.stringify(content, withTimestamps, 2)), `${name}.json`);
  }

  const uploads = await db
    .selectFrom('uploads')
    .select(['publicId', 'ownerId'])
    .where('ownerId', '=', member.id)
    .orderBy('publicId')
    .execute();
  for (const upload of uploads) {
    // Read one at a time, as the download reaches it.
    zip.addReadStreamLazy(`photos/${upload.publicId}.jpg`, { compress: false }, (give) =>
      files.read(photoPath(upload, 'full')).then(
        (content = Buffer.alloc(0)) => give(null, Readable.from([content])),
        (error) => archive.destroy(error),
      ),
    );
  }
  zip.end();
  return archive;
}
