import { z } from 'zod';
import {
  defineErrors,
  endpoint,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  queryNumber,
  rule,
  sentenceValuesSchema,
  text,
  timestampSchema,
} from '../core/index.ts';
import { photoRefSchema, photoSchema } from '../photos/index.ts';

export const MESSAGE_LIMITS = { max: 2000 };

export const messageSchema = z.object({
  id: idSchema,
  swapId: idSchema,
  seq: z.int().describe('Counts from 1 within the swap, with no gaps'),
  senderId: idSchema.nullable().describe('For a system message, who caused it, if anyone'),
  kind: z.enum(['text', 'photo', 'system']),
  body: z.string().describe("For a system message, the event's code"),
  values: sentenceValuesSchema.describe("Fills in a system message's sentence"),
  photo: photoSchema.nullable(),
  photoUrl: z.string().nullable(),
  removed: z.boolean().describe('A moderator has removed it, so it has no body or photo'),
  readBy: z.array(idSchema),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

const seqSchema = z.int32().min(0);

export const messageInputSchema = z
  .object({
    body: text({ ...MESSAGE_LIMITS, multiline: true }).default(''),
    photo: photoRefSchema.optional(),
  })
  .refine((message) => message.body !== '' || message.photo, rule('required', 'body'));

export const chatErrors = defineErrors({
  thread_closed: [409, 'This conversation is closed.'],
});

export const chatApi = {
  messages: endpoint({
    method: 'GET',
    path: '/swaps/:id/messages',
    summary:
      'Get the latest messages, oldest first. `cursor` goes back in time. To poll, give the last `seq` seen as `after`, until no message comes',
    params: idParams,
    query: pageQuery.extend({ after: queryNumber(seqSchema) }),
    reply: pageOf(messageSchema),
  }),
  send: endpoint({
    method: 'POST',
    path: '/swaps/:id/messages',
    summary: 'Send text, a photo, or both',
    params: idParams,
    body: messageInputSchema,
    reply: messageSchema,
    status: 201,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/swaps/:id/read',
    summary: 'Mark a thread as read up to a message',
    params: idParams,
    body: z.object({ seq: seqSchema }),
  }),
};

export const threadStream = {
  path: '/swaps/:id/stream',
  params: idParams,
  hello: z.object({ token: z.string(), after: seqSchema.optional() }),
};

export type ThreadFrame =
  | { type: 'ready' }
  | { type: 'message'; message: Message }
  | { type: 'read'; memberId: string; seq: number };
