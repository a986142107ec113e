import OAuth2Server from '@node-oauth/oauth2-server';
import type { FastifyRequest } from 'fastify';

import { signIn } from '@folds/contract';
import type { Tokens } from '@folds/contract';

import { later, MINUTE } from '../../platform/clock';
import type { JobContext } from '../../platform/scheduler';

import { ACCESS_SECONDS } from './access-tokens';
import type { AccessTokens } from './access-tokens';
import type { Proof } from './accounts';
import { hashOf } from './secrets';
import type { Grant, Sessions } from './sessions';

const CODE_LIFE = MINUTE;

/** Who the library is acting for: someone who has just given a password, or has just refreshed. */
type Holder = Proof | Grant;

/** Where the library keeps its codes and gets its tokens. Folds' app is the only client. */
function createModel(
  { system: { db }, clock }: JobContext,
  sessions: Sessions,
  access: AccessTokens
) {
  const client = { id: signIn.clientId, grants: ['authorization_code', 'refresh_token'] };

  return {
    getClient: async (id) => id === client.id && { ...client, redirectUris: signIn.phoneReturnUrl },
    // The page has checked the address already, as it must before it shows a form.
    validateRedirectUri: async () => true,

    async saveAuthorizationCode(code, _client, user) {
      await db
        .insertInto('signInCodes')
        .values({
          ...(user as Proof),
          codeHash: hashOf(code.authorizationCode),
          challenge: code.codeChallenge ?? '',
          redirectUri: code.redirectUri,
          expiresAt: later(clock.now(), CODE_LIFE),
        })
        .execute();
      return { ...code, client, user };
    },

    // Reading a code or a refresh token spends it in the same statement, so two uses cannot race.
    async getAuthorizationCode(authorizationCode) {
      const code = await db
        .deleteFrom('signInCodes')
        .where('codeHash', '=', hashOf(authorizationCode))
        .returningAll()
        .executeTakeFirst();
      if (!code) return undefined;
      const timeLeft = Date.parse(code.expiresAt) - clock.now().getTime();
      return {
        authorizationCode,
        client,
        user: { userId: code.userId, passwordId: code.passwordId } satisfies Holder,
        redirectUri: code.redirectUri,
        codeChallenge: code.challenge,
        codeChallengeMethod: 'S256',
        // The library reads the machine's clock, not ours.
        expiresAt: later(new Date(), timeLeft),
      };
    },
    async getRefreshToken(refreshToken) {
      const grant = await sessions.refresh(refreshToken);
      return grant && { refreshToken, client, user: grant };
    },
    revokeAuthorizationCode: async () => true,
    revokeToken: async () => true,

    async saveToken(_draft, _client, user) {
      const holder = user as Holder;
      const grant = 'session' in holder ? holder : await sessions.start(holder);
      if (!grant) throw new OAuth2Server.InvalidGrantError('Invalid grant: password has changed');
      const { session, refreshToken } = grant;
      return { accessToken: await access.issue(session), refreshToken, client, user: grant };
    },
  } satisfies Omit<
    OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel,
    'getAccessToken'
  >;
}

/** The library wraps a fault of ours, which hides whether the database is merely away. */
function unwrap(error: unknown): never {
  throw (error instanceof OAuth2Server.ServerError && error.inner) || error;
}

export function createOAuth(context: JobContext, sessions: Sessions, access: AccessTokens) {
  const server = new OAuth2Server({
    model: createModel(context, sessions, access) as unknown as OAuth2Server.ExtensionModel,
    requirePKCE: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });

  /** The address that takes a person back to the app with a one-time code. */
  async function authorize(query: Record<string, unknown>, proof: Proof): Promise<string> {
    const request = new OAuth2Server.Request({ method: 'GET', headers: {}, query });
    const response = new OAuth2Server.Response();
    const authenticateHandler = { handle: () => proof };
    await server.authorize(request, response, { authenticateHandler }).catch(unwrap);
    return String(response.get('location'));
  }

  async function exchange({ method, headers, body }: FastifyRequest): Promise<Tokens> {
    const request = new OAuth2Server.Request({ method, headers, query: {}, body });
    const token = await server.token(request, new OAuth2Server.Response()).catch(unwrap);
    const { session, refreshToken } = token.user as Grant;
    return {
      access_token: token.accessToken,
      token_type: 'Bearer',
      expires_in: ACCESS_SECONDS,
      refresh_token: refreshToken,
      session_id: session.id,
    };
  }

  return { authorize, exchange };
}

export type OAuth = ReturnType<typeof createOAuth>;
