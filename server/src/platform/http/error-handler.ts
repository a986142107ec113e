import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { errorStatus } from '@folds/contract';
import type { ErrorCode } from '@folds/contract';

import { ApiError, loggable, notFound } from '../errors';

const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|53100)$/;
const DATABASE_AWAY = /^(ECONN\w+|EPIPE|ETIMEDOUT|08...|57P0.|53300)$/;
const CONNECTION_LOST =
  /^Connection terminated|not queryable|timeout exceeded when trying to connect/;

function invalidInput({ validation = [], validationContext }: FastifyError): ApiError {
  // An id of the wrong shape names nothing, just as an unknown one does.
  if (validationContext === 'params') return notFound();
  const fields: Record<string, string> = {};
  for (const { instancePath, message = 'This is not valid.' } of validation) {
    fields[instancePath.split('/')[1] || 'body'] ??= message;
  }
  return new ApiError('invalid_input', Object.values(fields)[0] ?? 'Check the request.', {
    fields,
  });
}

/** The refusal that an error stands for, or undefined if it is a fault of ours. */
export function asApiError(thrown: unknown): ApiError | undefined {
  if (thrown instanceof ApiError) return thrown;
  const error = thrown as FastifyError & { hint?: ErrorCode };
  if (error.code === 'FOLDS' && error.hint) return new ApiError(error.hint, error.message);
  if (error.validation) return invalidInput(error);
  if (error.statusCode === 404) return notFound();
  if (error.statusCode === 413) return new ApiError('too_large', 'This request is too large.');
  if (error.statusCode === 415) {
    return new ApiError('unsupported_type', 'This route does not take that content type.');
  }
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError('invalid_input', 'This request could not be read.');
  }
  if (OUT_OF_SPACE.test(error.code)) {
    return new ApiError('storage_full', 'The server is out of space. Please tell its host.');
  }
  if (DATABASE_AWAY.test(error.code) || CONNECTION_LOST.test(error.message)) {
    return new ApiError('unavailable', 'The server cannot reach its storage. Try again shortly.');
  }
  return undefined;
}

/** What to tell the caller of an error. If the fault is the server's, it is also logged. */
export function reportError(error: unknown, request: FastifyRequest): ApiError {
  const told = asApiError(error) ?? new ApiError('internal', 'Something went wrong on the server.');
  if (errorStatus[told.code] >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route, error: loggable(error) }, 'A request failed');
  }
  return told;
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { code, message, details } = reportError(error, request);
  return reply
    .code(errorStatus[code])
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ code, message, ...details });
}
