export const REPORT_TARGETS = ['item', 'user', 'message', 'review', 'swap'] as const;
export type ReportTarget = (typeof REPORT_TARGETS)[number];

export const REPORT_REASONS = [
  'not_received',
  'not_as_described',
  'inappropriate',
  'scam',
  'contact_request',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATES = ['open', 'dismissed', 'actioned'] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export const MODERATION_ACTIONS = [
  'hide_item',
  'remove_review',
  'remove_message',
  'complete_swap',
  'cancel_swap',
  'suspend_user',
  'dismiss',
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** How many messages of a thread a report shows to moderators, the reported one included. */
export const EVIDENCE_MESSAGES = { message: 3, swap: 30 };

const ACTIONS_ON: Record<ReportTarget, ModerationAction[]> = {
  item: ['hide_item'],
  user: [],
  message: ['remove_message'],
  review: ['remove_review'],
  swap: ['complete_swap', 'cancel_swap'],
};

export function reasonsFor(target: ReportTarget): ReportReason[] {
  return REPORT_REASONS.filter((reason) => target === 'swap' || !reason.startsWith('not_'));
}

export function isRuling(action: ModerationAction): boolean {
  return ACTIONS_ON.swap.includes(action);
}

interface ReportFacts {
  targetType: ReportTarget;
  state: ReportState;
  /** The reported swap is waiting for a ruling. */
  disputed: boolean;
  /** What has been decided on it, and not undone. */
  standing: ModerationAction[];
}

/** A report that has led to one action can lead to another, such as hiding and then suspending. */
export function actionsOnReport({
  targetType,
  state,
  disputed,
  standing,
}: ReportFacts): ModerationAction[] {
  if (state === 'dismissed') return [];
  const actions: ModerationAction[] = [...ACTIONS_ON[targetType], 'suspend_user'];
  if (state === 'open') actions.push('dismiss');
  return actions.filter((action) => !standing.includes(action) && (disputed || !isRuling(action)));
}
