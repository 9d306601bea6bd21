import { chatApi, threadStream } from '@puzzle-swap/domain/chat';
import { command } from '../../http/command.ts';
import { READ_LIMIT } from '../../http/rate-limit.ts';
import { route } from '../../http/route.ts';
import { stream } from '../../http/stream.ts';
import type { Feature } from '../../kernel/feature.ts';
import { followThread } from './live-thread.ts';
import { markRead } from './mark-read.ts';
import { messagePage, sentMessage } from './messages.ts';
import { sendMessage } from './send.ts';

export const chat: Feature = {
  routes: [
    route(chatApi.messages, {
      access: 'member',
      handle: (context, { member, params, query }) =>
        messagePage(context, member.id, params.id, query),
    }),

    command(chatApi.send, {
      access: 'member',
      run: (write, { member, params, body }) => sendMessage(write, member.id, params.id, body),
      reply: (context, _, id) => sentMessage(context, id),
    }),

    command(chatApi.markRead, {
      access: 'member',
      rateLimit: READ_LIMIT,
      run: (write, { member, params, body }) => markRead(write, member.id, params.id, body.seq),
    }),

    stream(threadStream, followThread),
  ],
};
