import { expect } from 'vitest';

import { api, errorBody, pathOf, statusOf } from '@folds/contract';
import type { Api, Endpoint, RequestOf, ResponseOf } from '@folds/contract';

type Call<Answer> = <Name extends keyof Api>(
  name: Name,
  request?: Partial<RequestOf<Api[Name]>> & { headers?: Record<string, string> }
) => Promise<Answer extends 'parsed' ? ResponseOf<Api[Name]> : Answer>;

/** Calls the API by route name, and holds every answer against the contract. */
export function createClient(inject) {
  /** Any answer, as `{ status, body }`. */
  const attempt: Call<{ status: number; body }> = async (name, request = {}) => {
    const endpoint: Endpoint = api[name];
    const { params, query, body: payload, headers } = request as Record<string, never>;
    const url = pathOf(endpoint, params);
    const response = await inject({ method: endpoint.method, url, query, payload, headers });
    const isJson = response.headers['content-type']?.includes('json');
    const status = response.statusCode;
    const body = isJson ? response.json() : status === 204 ? undefined : response.rawPayload;

    // Equality after parsing also proves that the answer holds no field beyond the contract's.
    const shape = status < 400 ? endpoint.response : errorBody;
    expect(shape?.parse(body)).toEqual(body);
    if (status < 400) expect(status).toBe(statusOf(endpoint));
    return { status, body };
  };

  /** The answer of a call that must succeed. */
  const call: Call<'parsed'> = async (name, request) => {
    const { status, body } = await attempt(name, request);
    if (status >= 400) throw new Error(`${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  };

  return { inject, attempt, call };
}
