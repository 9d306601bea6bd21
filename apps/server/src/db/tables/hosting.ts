import type { Time } from './common.ts';

export interface HostingTables {
  /** Counts for the limits that servers share. The key is a keyed hash of route and caller. */
  rateLimits: { key: string; count: number; resetsAt: Time };
  installation: { name: 'secretFingerprint'; value: string };
}
