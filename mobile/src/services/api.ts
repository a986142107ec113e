import { pathOf, type Endpoint, type RequestOf, type ResponseOf } from '@folds/contract';
import type { AxiosRequestConfig } from 'axios';

import { currentSession, type Session } from '@/stores/session';

import type { AnyRequest } from './cache';
import { failure, toApiError } from './errors';
import { http, statusOfFailure } from './http';
import { bearer, endSession, hasExpired, renewSession } from './session';

/** A request and its options. The request may be left out where the endpoint takes nothing. */
export type Arguments<Request, Options> = keyof Request extends never
  ? [request?: Request, options?: Options]
  : [request: Request, options?: Options];

type AnswerListener = (endpoint: Endpoint, elapsedMs: number) => void;
const answerListeners = new Set<AnswerListener>();

/** Hears how long each successful call took. */
export function onAnswer(listener: AnswerListener): () => void {
  answerListeners.add(listener);
  return () => answerListeners.delete(listener);
}

async function sendSigned<Answer>(request: AxiosRequestConfig): Promise<Answer> {
  const session = currentSession();
  if (!session) throw failure('signed_out');

  const sendAs = (tokens: Session) =>
    http<Answer>({ ...request, headers: { ...request.headers, ...bearer(tokens) } });
  const stillSignedIn = () => currentSession()?.id === session.id;
  const refused = (error: unknown) => statusOfFailure(error) === 401 && stillSignedIn();

  // A token that has run out would cost a round trip only to be refused.
  const signer = hasExpired(session) ? await renewSession(session) : session;
  const { data } = await sendAs(signer).catch(async (error: unknown) => {
    if (!refused(error)) throw error;
    return sendAs(await renewSession(signer)).catch(async (again: unknown) => {
      if (refused(again)) await endSession();
      throw again;
    });
  });
  // An answer that arrives after signing out must not reach the next person's cache.
  if (!stillSignedIn()) throw failure('signed_out');
  return data;
}

/** Calls the API as the signed-in person: `call(api.getLoan, { params: { id } })`. */
export async function call<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: Arguments<RequestOf<E>, AxiosRequestConfig>
): Promise<ResponseOf<E>> {
  const { params, query, body } = (request ?? {}) as AnyRequest;
  const began = performance.now();
  try {
    const answer = await sendSigned<ResponseOf<E>>({
      method: endpoint.method,
      url: pathOf(endpoint, params),
      params: query,
      data: body,
      ...options,
      // Without a body, axios would still name a form as the content type.
      headers: { ...(body === undefined && { 'Content-Type': false }), ...options?.headers },
    });
    answerListeners.forEach((listener) => listener(endpoint, performance.now() - began));
    return answer;
  } catch (error) {
    throw toApiError(error);
  }
}
