import { DAY } from '../core/index.ts';

/** How long a request waits, from when it was made or from the owner's latest reply. */
export const REQUEST_LIFETIME = 14 * DAY;
export const CLOSED_THREAD_WRITABLE_FOR = 30 * DAY;
export const REVIEW_WINDOW = 30 * DAY;
