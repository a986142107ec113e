import { getSystemErrorMap } from 'node:util';

import type { ErrorCode } from '@folds/contract';

/** A refusal that the caller is meant to read. `details` join the error's body. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {}
  ) {
    super(message);
  }
}

/** The one answer for both hidden and missing. */
export const notFound = () => new ApiError('not_found', 'This is no longer available.');
export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw notFound();
  return row;
}
export const forbidden = (message: string) => new ApiError('forbidden', message);
export const conflict = (message: string) => new ApiError('conflict', message);
export const invalidField = (field: string, message: string) =>
  new ApiError('invalid_input', message, { fields: { [field]: message } });

/** Something that the host can put right. It is printed as one sentence, with no stack trace. */
export class HostError extends Error {}

/** The code of a system or database error, such as `ENOENT` or `23505`. */
export const codeOf = (error: unknown): string | undefined =>
  error instanceof Error && 'code' in error ? String(error.code) : undefined;

/** The system's own words for a failed call, such as "no such file or directory". */
export function reasonOf(error: Error & { code?: unknown; errno?: number }): string {
  if (error.code === 'EISDIR') return 'it is a folder';
  return getSystemErrorMap().get(error.errno ?? 0)?.[1] ?? error.message;
}

/** What may be logged of an error. Its message is left out because it can quote users' text. */
export function loggable(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  const stack = error.stack?.replace(error.message, '') ?? '';
  return {
    type: error.constructor.name,
    code: codeOf(error),
    frames: stack.match(/(?<=^ {4}at ).+/gm),
  };
}
