import { type Endpoint, isApiError, type Reply } from '@puzzle-swap/domain/core';
import type { Context, Write } from '../kernel/context.ts';
import type { Access, Route } from '../kernel/feature.ts';
import { authorize, type Caller } from './authenticate.ts';
import { earlierResult, readAttempt, recordResult } from './idempotency.ts';
import { type Call, type RouteRules, route, type UploadedFile } from './route.ts';

type SignedIn = Exclude<Access, 'guest'>;

interface Command<E extends Endpoint, Prepared> extends RouteRules<SignedIn> {
  /** Slow work that must stay out of the transaction, such as hashing or resizing. */
  prepare?(context: Context, call: Call<E, SignedIn>): Promise<Prepared>;
  /** Undoes `prepare` when the write does not happen. */
  discard?(context: Context, prepared: Prepared): Promise<unknown>;
  /** The use case. It returns the id of what it made, if `reply` needs it. */
  run(write: Write, call: Call<E, SignedIn>, prepared: Prepared): Promise<unknown>;
  reply?(context: Context, call: Call<E, SignedIn>, id: string): Reply<E> | Promise<Reply<E>>;
}

/** A member's write: one transaction, done once per `Idempotency-Key`. */
export function command<E extends Endpoint, Prepared = undefined>(
  endpoint: E,
  steps: Command<E, Prepared>,
): Route {
  async function runOnce(context: Context, call: Call<E, SignedIn>): Promise<string> {
    const { member, file } = call as { member: Caller; file?: UploadedFile };
    const attempt = readAttempt(call.request, member.id, file?.content);
    const done = steps.prepare && (await earlierResult(context.db, attempt));
    if (done !== undefined) return done;

    const prepared = (await steps.prepare?.(context, call)) as Prepared;
    const outcome = await context
      .write(async (write) => {
        const earlier = await earlierResult(write.db, attempt);
        if (earlier !== undefined) return { id: earlier, replayed: true };
        // Read again inside the transaction: the member may have just been suspended, or moved.
        const current = await authorize(write.db, member.sessionId, steps.access);
        const result = await steps.run(write, { ...call, member: current }, prepared);
        const id = typeof result === 'string' ? result : '';
        if (attempt) await recordResult(write, attempt, id);
        return { id, replayed: false };
      })
      .catch(async (error) => {
        // After any other failure the commit may have happened, so what was prepared stays.
        if (isApiError(error)) await steps.discard?.(context, prepared);
        throw error;
      });
    if (outcome.replayed) await steps.discard?.(context, prepared);
    return outcome.id;
  }

  return route<Endpoint, SignedIn>(endpoint, {
    ...steps,
    async handle(context, anyCall) {
      const call = anyCall as Call<E, SignedIn>;
      const id = await runOnce(context, call);
      return steps.reply?.(context, call, id);
    },
  });
}
