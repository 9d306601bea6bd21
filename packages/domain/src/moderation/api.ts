import { z } from 'zod';
import { messageSchema } from '../chat/index.ts';
import {
  defineErrors,
  endpoint,
  idParams,
  idSchema,
  pageOf,
  pageQuery,
  queryParam,
  text,
  timestampSchema,
} from '../core/index.ts';
import { memberCardSchema } from '../members/index.ts';
import { photoSchema } from '../photos/index.ts';
import { MODERATION_ACTIONS, REPORT_REASONS, REPORT_STATES, REPORT_TARGETS } from './rules.ts';

const reportSchema = z.object({
  id: idSchema,
  reporterId: idSchema.nullable().describe('Null for a dispute that opened by itself'),
  targetType: z.enum(REPORT_TARGETS),
  targetId: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: z.string(),
  state: z.enum(REPORT_STATES),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** A decision, as the member whom it concerns sees it. */
const sanctionSchema = z.object({
  id: idSchema,
  action: z.enum(MODERATION_ACTIONS),
  title: z.string().describe('Of the item or swap, if it was about one'),
  reason: z.string(),
  undoReason: z.string().nullable().describe('Null while it stands'),
  createdAt: timestampSchema,
});
export type Sanction = z.infer<typeof sanctionSchema>;

const decisionSchema = sanctionSchema.extend({ moderator: memberCardSchema, canUndo: z.boolean() });
export type Decision = z.infer<typeof decisionSchema>;

const evidenceSchema = z.object({
  title: z.string(),
  text: z.string(),
  stars: z.int().nullable(),
  photos: z.array(photoSchema),
  messages: z.array(messageSchema),
});
export type Evidence = z.infer<typeof evidenceSchema>;

const caseSchema = reportSchema.extend({
  subject: memberCardSchema.describe('The member reported'),
  reporter: memberCardSchema.nullable(),
  parties: z.array(memberCardSchema).describe('Both sides, when the report is about a thread'),
  evidence: evidenceSchema
    .nullable()
    .describe('As it was when reported; null 90 days after closing'),
  earlierReports: z.array(reportSchema).describe('The latest ones about the same member'),
  decisions: z.array(decisionSchema),
  allowedActions: z.array(z.enum(MODERATION_ACTIONS)),
});
export type Case = z.infer<typeof caseSchema>;

const reasonSchema = text({ min: 3, max: 500, multiline: true });

export const moderationErrors = defineErrors({
  already_reported: [409, 'You have already reported this.'],
  already_decided: [409, 'This has already been dealt with.'],
  complaint_first: [409, "Decide first on the member's report about this circle."],
  cannot_undo: [409, 'This decision cannot be undone.'],
});

export const moderationApi = {
  report: endpoint({
    method: 'POST',
    path: '/reports',
    summary: 'Report something to the moderators; on a shipped swap, this opens a dispute',
    body: reportSchema
      .pick({ targetType: true, targetId: true, reason: true })
      .extend({ note: text({ max: 1000, multiline: true }).default('') }),
    reply: reportSchema,
    status: 201,
  }),
  sanctions: endpoint({
    method: 'GET',
    path: '/me/sanctions',
    summary: "List moderators' decisions about you, with their reasons",
    query: pageQuery,
    reply: pageOf(sanctionSchema),
  }),
  queue: endpoint({
    method: 'GET',
    path: '/moderation/reports',
    summary: 'List reports, newest first, except those that you are a party to',
    query: pageQuery.extend({ list: queryParam(z.enum(['open', 'closed'])) }),
    reply: pageOf(caseSchema),
  }),
  openCount: endpoint({
    method: 'GET',
    path: '/moderation/count',
    summary: 'Count the open reports in your queue',
    reply: z.object({ open: z.int() }),
  }),
  decide: endpoint({
    method: 'POST',
    path: '/moderation/reports/:id/action',
    summary: 'Decide on a report; the member concerned is shown the reason',
    params: idParams,
    body: z.object({
      action: z.enum(MODERATION_ACTIONS),
      reason: reasonSchema,
      blamedId: idSchema
        .optional()
        .describe('Which party to suspend, or whose profile shows a cancelled swap as failed'),
    }),
    reply: caseSchema,
  }),
  undo: endpoint({
    method: 'POST',
    path: '/moderation/decisions/:id/undo',
    summary: 'Undo a decision; a cancelled swap stays closed, but its blame is lifted',
    params: idParams,
    body: z.object({ reason: reasonSchema }),
    reply: caseSchema,
  }),
};
