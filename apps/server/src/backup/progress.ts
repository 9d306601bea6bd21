import { SECOND } from '@puzzle-swap/domain/core';

export type Progress = (step: string, done: number, total: number) => void;

/** A line a second at most, so a quick command stays quiet and a log stays readable. */
export function createProgress(): Progress {
  let shownAt = Date.now();
  return (step, done, total) => {
    if (Date.now() - shownAt < SECOND) return;
    shownAt = Date.now();
    console.error(`${step}: ${Math.floor((100 * done) / total)}%`);
  };
}
