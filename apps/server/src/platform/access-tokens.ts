import { MINUTE, SECOND } from '@puzzle-swap/domain/core';
import { createSigner, createVerifier } from 'fast-jwt';
import { LRUCache } from 'lru-cache';
import type { Clock } from './clock.ts';
import type { Secret } from './secret.ts';

const LIFETIME = 15 * MINUTE;

interface Claims {
  /** The member. */
  sub: string;
  /** The sign-in. */
  sid: string;
  exp: number;
}

export interface AccessTokens {
  issue(memberId: string, sessionId: string): string;
  /** Undefined unless the token is ours and still current. */
  read(token: string): Claims | undefined;
}

export function createAccessTokens(secret: Secret, clock: Clock): AccessTokens {
  const key = secret.sign('access-token', 'key');
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against the injected clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const verified = new LRUCache<string, Claims>({
    max: 5000,
    memoMethod: (token) => verify(token),
  });
  return {
    issue: (sub, sid) => sign({ sub, sid, exp: Math.floor((clock.now() + LIFETIME) / SECOND) }),
    read(token) {
      try {
        const claims = verified.memo(token);
        return claims.exp * SECOND > clock.now() ? claims : undefined;
      } catch {
        return undefined;
      }
    },
  };
}
