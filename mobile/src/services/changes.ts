import type { Endpoint, RequestOf, ResponseOf } from '@folds/contract';
import { randomUUID } from 'expo-crypto';

import { useConnection } from '@/stores/connection';

import { call } from './api';
import type { AnyRequest } from './cache';
import { failure, toApiError } from './errors';
import { onSignOut } from './session';

/** For each record, the last change to it whose outcome never came back. */
const unanswered = new Map<string, { change: string; key: string }>();

onSignOut(() => unanswered.clear());

/** Sends a change so that repeating it, by a second tap or after a time-out, does it only once. */
export async function sendChange<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>
): Promise<ResponseOf<E>> {
  if (!useConnection.getState().online) throw failure('offline');

  const record = (request as AnyRequest).params?.id ?? endpoint.path;
  const change = JSON.stringify([endpoint.method, endpoint.path, request]);
  const earlier = unanswered.get(record);
  const key = earlier?.change === change ? earlier.key : randomUUID();
  unanswered.set(record, { change, key });

  const settle = () => unanswered.get(record)?.key === key && unanswered.delete(record);
  try {
    const answer = await call(endpoint, request, { headers: { 'Idempotency-Key': key } });
    settle();
    return answer;
  } catch (error) {
    if (!toApiError(error).transient) settle();
    throw error;
  }
}
