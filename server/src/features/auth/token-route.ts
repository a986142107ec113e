import OAuth2Server from '@node-oauth/oauth2-server';
import type { FastifyError, FastifyInstance } from 'fastify';
import { z } from 'zod';

import { errorBody, signIn, tokens } from '@folds/contract';

import { ApiError } from '../../platform/errors';
import { asApiError, handleError } from '../../platform/http/error-handler';

import type { OAuth } from './oauth';
import type { Sessions } from './sessions';

const tokenRequest = z.object({
  grant_type: z.string().describe('`authorization_code` or `refresh_token`.'),
  client_id: z.string().default(signIn.clientId),
  code: z.string().optional(),
  code_verifier: z.string().optional(),
  redirect_uri: z.string().optional(),
  refresh_token: z.string().optional(),
});

const tokenError = errorBody.extend({
  error: z.string().optional().describe("OAuth's name for a refusal, such as `invalid_grant`."),
  error_description: z.string().optional(),
});

/** Says a refusal in both OAuth's words and ours. A fault of the server's is left as it is. */
function inBothShapes(error: FastifyError): unknown {
  if (error instanceof OAuth2Server.OAuthError) {
    const lapsed = error instanceof OAuth2Server.InvalidGrantError;
    const message = lapsed ? 'Please sign in again.' : 'This sign-in request is not valid.';
    const details = { error: error.name, error_description: error.message };
    return new ApiError('invalid_input', message, details);
  }
  const refusal = asApiError(error);
  if (!refusal || (error.statusCode ?? 500) >= 500) return error;
  const details = { ...refusal.details, error: 'invalid_request' };
  return new ApiError('invalid_input', refusal.message, details);
}

export function serveTokens(app: FastifyInstance, oauth: OAuth) {
  app.post(signIn.sessionPath, {
    schema: {
      summary: 'Exchange a one-time code or a refresh token for new tokens',
      consumes: ['application/x-www-form-urlencoded'],
      body: tokenRequest,
      response: { 200: tokens, default: tokenError },
    },
    errorHandler: (error, request, reply) => handleError(inBothShapes(error), request, reply),
    handler: oauth.exchange,
  });
}

const revocation = z.object({ session_id: z.uuid() });

export function serveRevocation(app: FastifyInstance, sessions: Sessions) {
  app.post<{ Body: z.infer<typeof revocation> }>(signIn.revokePath, {
    schema: {
      summary: 'End a sign-in whose tokens are gone. An unknown one gets the same answer',
      consumes: ['application/x-www-form-urlencoded'],
      body: revocation,
    },
    async handler({ body }, reply) {
      await sessions.revoke(body.session_id);
      return reply.code(204).send();
    },
  });
}
