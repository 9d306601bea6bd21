import { chatErrors } from '@puzzle-swap/domain/chat';
import type { Write } from '../../kernel/context.ts';
import { assertOwnUploads, setAttachments } from '../photos/attachments.ts';
import { getOwnSwap } from '../swaps/queries.ts';
import { deadlineAfterReply } from '../swaps/terms.ts';
import { postMessage } from '../swaps/thread.ts';
import { canMessage } from '../swaps/views.ts';

export async function sendMessage(
  write: Write,
  senderId: string,
  swapId: string,
  { body, photo }: { body: string; photo?: { publicId: string } },
): Promise<string> {
  const swap = await getOwnSwap(write, senderId, swapId);
  if (!canMessage(swap, write.now)) throw chatErrors.thread_closed();
  const photoId = photo?.publicId;
  if (photoId) await assertOwnUploads(write.db, senderId, [photoId], 'photo');

  const id = await postMessage(write, swap, {
    senderId,
    kind: photoId ? 'photo' : 'text',
    body,
    photoId,
  });
  if (photoId) await setAttachments(write, id, [photoId], 'signed');
  const deadlineAt = deadlineAfterReply(swap, senderId, write.now);
  if (deadlineAt !== swap.deadlineAt) {
    await write.db.updateTable('swaps').set({ deadlineAt }).where('id', '=', swapId).execute();
  }
  return id;
}
