import { errorBody, type ErrorBody, type ErrorCode } from '@folds/contract';
import { isAxiosError, type AxiosError } from 'axios';

const messages = {
  offline: 'You’re offline. Reconnect to make changes.',
  unreachable: 'Can’t reach the server. Check your connection and try again.',
  timeout: 'The server took too long to answer. Try again.',
  signed_out: 'Sign in to carry on.',
  too_large: 'That is too large to send.',
  internal: 'Something went wrong. Try again.',
};

type Failure = ErrorCode | keyof typeof messages;

/** Why a call failed, with a message that is fit to show. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: Failure,
    message: string,
    /** All that the server said, if it said anything. */
    readonly body?: ErrorBody
  ) {
    super(message);
  }

  get fields(): Record<string, string> {
    return this.body?.fields ?? {};
  }

  /** Trying again may work, and a change that failed this way may have landed after all. */
  get transient(): boolean {
    return ['unreachable', 'timeout', 'unavailable', 'internal'].includes(this.code);
  }

  /** The thing is missing, or is no longer this person's to see. */
  get gone(): boolean {
    return this.code === 'not_found' || this.code === 'forbidden';
  }
}

export const failure = (code: keyof typeof messages) => new ApiError(code, messages[code]);

/** Android reports a time-out as any other network error, and says which only in this text. */
const timedOut = ({ code, request }: AxiosError) =>
  code === 'ETIMEDOUT' ||
  (code === 'ERR_NETWORK' && (request as XMLHttpRequest | undefined)?.responseText === 'timeout');

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return failure('internal');
  if (timedOut(error)) return failure('timeout');

  const { data: body } = errorBody.safeParse(error.response?.data);
  if (body) return new ApiError(body.code, body.message, body);
  // An answer in any other shape comes from a proxy or a Wi-Fi portal.
  return failure(error.response?.status === 413 ? 'too_large' : 'unreachable');
}
