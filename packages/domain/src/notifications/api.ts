import { z } from 'zod';
import { endpoint, idSchema, sentenceValuesSchema, timestampSchema } from '../core/index.ts';
import { TOPICS } from './topics.ts';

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

const settingsSchema = z.object({
  swaps: z.boolean().describe('Requests, changes of state and reminders'),
  messages: z.boolean(),
  wishes: z.boolean().describe('New listings that meet a wish'),
  mail: z.boolean().describe('Also by mail, when you are not in the app'),
});
export type NotificationSettings = z.infer<typeof settingsSchema>;

const unsubscribeParams = z.object({ id: idSchema, signature: z.string().max(100) });

export const notificationsApi = {
  settings: endpoint({
    method: 'GET',
    path: '/me/notification-settings',
    summary: 'Get what you are notified of',
    reply: settingsSchema,
  }),
  updateSettings: endpoint({
    method: 'PATCH',
    path: '/me/notification-settings',
    summary: 'Choose what you are notified of; unread badges are not affected',
    body: settingsSchema.partial(),
    reply: settingsSchema,
  }),
  markRead: endpoint({
    method: 'POST',
    path: '/me/notifications/read',
    summary: "Mark a topic's notifications as read; those of a swap go with its thread",
    body: z.object({ topic: z.enum(TOPICS).exclude(['swaps', 'messages']) }),
  }),
  unsubscribe: endpoint({
    method: 'POST',
    path: '/unsubscribe/:id/:signature',
    summary: 'Stop notices by mail, from the link in one (RFC 8058)',
    params: unsubscribeParams,
  }),
  unsubscribePage: endpoint({
    method: 'GET',
    path: '/unsubscribe/:id/:signature',
    summary: "Go to the app's page for the same link",
    params: unsubscribeParams,
  }),
};
