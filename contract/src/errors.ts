import { z } from 'zod';

/** Every error code, with the HTTP status that carries it. */
export const errorStatus = {
  invalid_input: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
  invite_unknown: 404,
  conflict: 409,
  fold_full: 409,
  limit_reached: 409,
  loans_open: 409,
  invite_expired: 410,
  too_large: 413,
  unsupported_type: 415,
  too_often: 429,
  internal: 500,
  unavailable: 503,
  storage_full: 507,
} as const;
export type ErrorCode = keyof typeof errorStatus;

export const errorBody = z.looseObject({
  code: z.enum(Object.keys(errorStatus) as ErrorCode[]),
  message: z.string().describe('Fit to show to a person.'),
  fields: z.record(z.string(), z.string()).optional().describe('A message for each bad field.'),
});
export type ErrorBody = z.infer<typeof errorBody>;
