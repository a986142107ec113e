import { errors, jwtVerify, SignJWT } from 'jose';
import type { JWTPayload } from 'jose';

import type { Clock } from '../../platform/clock';

const alg = 'HS256';

/** Signs and reads one kind of token. The same claims always give the same token. */
export function createJwts<Claims extends JWTPayload>(key: Uint8Array, clock: Clock) {
  return {
    sign: (claims: Claims) => new SignJWT(claims).setProtectedHeader({ alg }).sign(key),

    /** Undefined if the token is forged, mangled or past its `exp`. */
    async read(token: string): Promise<Claims | undefined> {
      try {
        const options = { algorithms: [alg], currentDate: clock.now() };
        return (await jwtVerify<Claims>(token, key, options)).payload;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
