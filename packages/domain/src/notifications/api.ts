import { z } from 'zod';
import { idSchema, sentenceValuesSchema, timestampSchema } from '../core/index.ts';

export const notificationSchema = z.object({
  id: idSchema,
  code: z.string().describe('A swap event, `message`, or another code to translate'),
  values: sentenceValuesSchema,
  swapId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

export const memberStream = { path: '/me/stream', hello: z.object({ token: z.string() }) };

export type MemberFrame =
  | { type: 'ready' }
  | { type: 'notification'; notification: Notification }
  | { type: 'swap'; swapId: string };

/** A refused stream closes with 4000 plus the HTTP status that the same call would get. */
export const STREAM_CLOSE_BASE = 4000;
