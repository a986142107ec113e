import { randomUUID } from 'node:crypto';

import { LRUCache } from 'lru-cache';

import type { Clock } from '../../platform/clock';
import type { Session } from '../../platform/database/gateway';
import { ApiError } from '../../platform/errors';
import type { Authenticate } from '../../platform/http/router';

import { createJwts } from './jwt';

export const ACCESS_SECONDS = 15 * 60;

type Claims = { sub: string; sid: string; jti: string; iat: number; exp: number };

export function createAccessTokens(key: Uint8Array, clock: Clock) {
  const jwts = createJwts<Claims>(key, clock);
  const seconds = () => Math.floor(clock.now().getTime() / 1000);

  function issue({ id, userId }: Session) {
    const iat = seconds();
    return jwts.sign({ sub: userId, sid: id, jti: randomUUID(), iat, exp: iat + ACCESS_SECONDS });
  }

  // Only the signature's check is remembered. Whether the session lives is asked with each query.
  const verified = new LRUCache<string, Claims>({ max: 10_000 });

  async function verify(authorization: string) {
    const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
    const claims = token ? await jwts.read(token) : undefined;
    if (claims) verified.set(authorization, claims);
    return claims;
  }

  const authenticate: Authenticate = async (authorization = '') => {
    const claims = verified.get(authorization) ?? (await verify(authorization));
    if (!claims || claims.exp <= seconds()) throw new ApiError('signed_out', 'Please sign in.');
    return { id: claims.sid, userId: claims.sub };
  };

  return { issue, authenticate };
}

export type AccessTokens = ReturnType<typeof createAccessTokens>;
