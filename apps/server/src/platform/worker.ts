import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { ApiError, SECOND } from '@puzzle-swap/domain/core';
import type { Outcome, Tasks } from '../worker.ts';
import { WORKER_FILE } from './paths.ts';

const TIME_LIMIT = 60 * SECOND;
const HEAP_LIMIT_MB = 256;
const OVER_LIMIT = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

async function runAlone(name: string, input: unknown, tooLarge: ApiError): Promise<unknown> {
  const worker = new Worker(WORKER_FILE, {
    workerData: { name, input },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: HEAP_LIMIT_MB },
  });
  const [outcome] = (await once(worker, 'message', { signal: AbortSignal.timeout(TIME_LIMIT) })
    .catch((error) => Promise.reject(OVER_LIMIT.includes(error.code) ? tooLarge : error))
    .finally(() => worker.terminate())) as [Outcome];
  if ('refusal' in outcome) throw new ApiError(outcome.status, outcome.refusal);
  return outcome.result;
}

const queues = new Map<keyof Tasks, Promise<unknown>>();

/**
 * Runs work that would stall other members' calls in a thread of its own, whose memory goes back
 * when it ends. Tasks of a kind take turns. One that runs out of time or memory gets `tooLarge`.
 */
export function inWorker<Name extends keyof Tasks>(
  name: Name,
  input: Parameters<Tasks[Name]>[0],
  tooLarge: ApiError,
): ReturnType<Tasks[Name]> {
  const result = Promise.resolve(queues.get(name)).then(() => runAlone(name, input, tooLarge));
  queues.set(
    name,
    Promise.allSettled([result]).then(() => undefined),
  );
  return result as ReturnType<Tasks[Name]>;
}
