import { setTimeout } from 'node:timers/promises';

const GLANCE = 3;
const BUSY = 0.2;
/** However busy the server, long work still gets about a tenth of its time. */
const MAX_WAIT_FACTOR = 9;

/** Does one step of a long job, then holds the job back for as long as members are being served. */
export async function thenGiveWay<T>(step: () => Promise<T>): Promise<T> {
  const start = performance.now();
  const result = await step();
  const latest = performance.now() + (performance.now() - start) * MAX_WAIT_FACTOR;
  for (let isBusy = true; isBusy && performance.now() < latest; ) {
    const before = performance.eventLoopUtilization();
    await setTimeout(GLANCE);
    isBusy = performance.eventLoopUtilization(before).utilization > BUSY;
  }
  return result;
}
