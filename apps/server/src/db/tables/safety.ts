import type { ItemStatus } from '@puzzle-swap/domain/items';
import type {
  ModerationAction,
  ReportReason,
  ReportState,
  ReportTarget,
} from '@puzzle-swap/domain/moderation';
import type { Time } from './common.ts';

export interface SafetyTables {
  reports: {
    id: string;
    reporterId: string | null;
    targetType: ReportTarget;
    targetId: string;
    /** The member who answers for the target. */
    subjectId: string;
    /** The other side, when the target is in a thread. */
    partnerId: string | null;
    reason: ReportReason;
    note: string;
    state: ReportState;
    evidenceJson: string | null;
    createdAt: Time;
    closedAt: Time | null;
  };
  decisions: {
    id: string;
    reportId: string;
    moderatorId: string;
    /** The member who is shown it. A dismissal, or a ruling without blame, has none. */
    subjectId: string | null;
    action: ModerationAction;
    title: string;
    reason: string;
    undoneBy: string | null;
    undoReason: string | null;
    createdAt: Time;
  };
  /** The status that a hidden item would otherwise have, and gets back on undo. */
  hiddenItems: { itemId: string; status: ItemStatus };
}
