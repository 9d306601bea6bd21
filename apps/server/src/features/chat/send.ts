import { chatErrors } from '@puzzle-swap/domain/chat';
import { partnerOf } from '@puzzle-swap/domain/swaps';
import type { Write } from '../../kernel/context.ts';
import { getUser } from '../members/queries.ts';
import { assertOwnUploads, setAttachments } from '../photos/attachments.ts';
import { postponeAfterReply } from '../swaps/deadlines.ts';
import { getOwnSwap } from '../swaps/queries.ts';
import { postMessage } from '../swaps/thread.ts';
import { canMessage } from '../swaps/views.ts';

export async function sendMessage(
  write: Write,
  senderId: string,
  swapId: string,
  { body, photo }: { body: string; photo?: { publicId: string } },
): Promise<string> {
  const swap = await getOwnSwap(write, senderId, swapId);
  const partner = await getUser(write.db, partnerOf(swap, senderId));
  if (!canMessage(swap, partner, write.now)) throw chatErrors.thread_closed();
  const photoId = photo?.publicId;
  if (photoId) await assertOwnUploads(write.db, senderId, [photoId], 'photo');

  const id = await postMessage(write, swap, {
    senderId,
    kind: photoId ? 'photo' : 'text',
    body,
    photoId,
  });
  if (photoId) await setAttachments(write, id, [photoId], 'signed');
  await postponeAfterReply(write, swap, senderId);
  return id;
}
