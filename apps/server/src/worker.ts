import { parentPort, workerData } from 'node:worker_threads';
import { type ErrorReply, isApiError } from '@puzzle-swap/domain/core';

// The entry of a worker thread, which does one task and ends. Each loads only what it needs.
const tasks = {
  planImport: async () => (await import('./features/imports/reading/plan.ts')).planImport,
  heicToJpeg: async () => (await import('./features/photos/heic.ts')).heicToJpeg,
};

export type Tasks = { [Name in keyof typeof tasks]: Awaited<ReturnType<(typeof tasks)[Name]>> };
export type Outcome = { result: unknown } | { status: number; refusal: ErrorReply };

async function run({ name, input }: { name: keyof Tasks; input: never }): Promise<Outcome> {
  try {
    return { result: await (await tasks[name]())(input) };
  } catch (error) {
    if (!isApiError(error)) throw error;
    return { status: error.status, refusal: error.toJSON() };
  }
}

parentPort?.postMessage(await run(workerData));
