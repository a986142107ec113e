import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import { errorBody, statusOf } from '@folds/contract';
import type { Endpoint, InputOf, ResponseOf } from '@folds/contract';

import type { Caller, Gateway, Session, Work } from '../database/gateway';

import { once } from './idempotency';
import type { JsonText } from './json-text';

declare module 'fastify' {
  interface FastifyRequest {
    signedIn: Session;
  }
}

/** Finds the session in an Authorization header, or throws `signed_out`. */
export type Authenticate = (authorization: string | undefined) => Promise<Session>;

/** For a route with work to do outside its transaction, such as decoding a photo. */
export interface Steps {
  request: FastifyRequest;
  reply: FastifyReply;
  read<Result>(work: Work<Result>): Promise<Result>;
  /** The route's one transaction, which the request's Idempotency-Key covers. */
  change<Result>(work: Work<Result>): Promise<Result>;
}

type Handler<Context, E extends Endpoint> = (
  context: Context,
  input: InputOf<E>
) => Promise<ResponseOf<E> | JsonText<ResponseOf<E>>>;

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { summary, params, query, body, response } = endpoint;
  return {
    summary,
    security: [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    response: {
      [statusOf(endpoint)]: response ?? z.undefined().describe('Done.'),
      default: errorBody,
    },
  };
}

/** Serves the contract's endpoints. Each one needs a signed-in caller: there is no way to opt out. */
export function createRouter(app: FastifyInstance, gateway: Gateway, authenticate: Authenticate) {
  function handleInSteps<E extends Endpoint>(endpoint: E, handler: Handler<Steps, E>, scope = app) {
    scope.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      async onRequest(request) {
        request.signedIn = await authenticate(request.headers.authorization);
      },
      preValidation(request, _reply, done) {
        // A body whose fields are all optional may be left out.
        if (endpoint.body) request.body ??= {};
        // So may any part of a query, and one that is left blank is the same.
        const query = request.query as Record<string, unknown>;
        for (const name in query) if (query[name] === '') query[name] = undefined;
        done();
      },
      handler(request, reply) {
        const { signedIn, params, query, body } = request;
        const steps: Steps = {
          request,
          reply: reply.code(statusOf(endpoint)),
          read: (work) => gateway.read(signedIn, work),
          change: (work) => gateway.change(signedIn, once(request, work)),
        };
        return handler(steps, { params, query, body } as unknown as InputOf<E>);
      },
    });
  }

  function handle<E extends Endpoint>(endpoint: E, handler: Handler<Caller, E>) {
    const access = endpoint.method === 'GET' ? 'read' : 'change';
    handleInSteps(endpoint, (steps, input) => steps[access]((caller) => handler(caller, input)));
  }

  return { app, handle, handleInSteps };
}

export type Router = ReturnType<typeof createRouter>;
