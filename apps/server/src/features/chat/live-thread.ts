import type { ThreadFrame, threadStream } from '@puzzle-swap/domain/chat';
import type { Connection } from '../../http/stream.ts';
import type { Context } from '../../kernel/context.ts';
import { getOwnSwap } from '../swaps/queries.ts';
import { threadChannel } from '../swaps/thread.ts';
import { MESSAGES_PER_PAGE, messagesAfter } from './messages.ts';

/** A signal only says "look again". Messages are read from the cursor, so none is missed or repeated. */
export async function followThread(
  context: Context,
  { member, params, hello, send, subscribe }: Connection<typeof threadStream, ThreadFrame>,
): Promise<void> {
  const swap = await getOwnSwap(context, member.id, params.id);
  let cursor = Math.min(hello.after ?? swap.lastSeq, swap.lastSeq);

  async function catchUp(): Promise<void> {
    const messages = await messagesAfter(context, swap, cursor);
    for (const message of messages) {
      send({ type: 'message', message });
      cursor = message.seq;
    }
    if (messages.length === MESSAGES_PER_PAGE) await catchUp();
  }

  subscribe(threadChannel, swap.id, (signal) =>
    signal.type === 'read' ? send(signal) : catchUp(),
  );
  await catchUp();
  send({ type: 'ready' });
}
