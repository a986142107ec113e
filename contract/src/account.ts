import { z } from 'zod';

import { id, photoPath, timestamp } from './common';
import { endpoint } from './endpoint';
import { errorBody } from './errors';
import { limits } from './limits';
import { loanSummary } from './loans';
import { name } from './text';

export const me = z.object({
  id,
  username: z.string(),
  displayName: z.string().nullable().describe('Null until the profile is set up.'),
  avatarPath: photoPath.nullable(),
  timeZone: z.string(),
  createdAt: timestamp,
});
export type Me = z.infer<typeof me>;

export const profileInput = z.object({
  displayName: name(limits.displayName, 'Enter your name.'),
  avatarPath: photoPath.nullable(),
  timeZone: z.string().regex(
    // PostgreSQL would read any other Area/Place with a digit as an offset of the sender's own making.
    /^([A-Za-z][A-Za-z\d-]{1,8}|[A-Za-z]{2,12}(\/[A-Za-z_-]{1,30}){1,2}|Etc\/GMT[+-](\d|1[0-4]))$/,
    'Use an IANA zone such as Europe/Lisbon.'
  ),
});

/** The 409 that refuses to delete an account. */
export const deletionRefusal = errorBody.extend({ loans: z.array(loanSummary) });

export const accountApi = {
  getMe: endpoint({ method: 'GET', path: '/me', summary: 'My profile', response: me }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change my profile or time zone',
    body: profileInput.partial(),
    response: me,
  }),
  deleteMe: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete my account. A 409 carries the `loans` that are still out',
  }),
};
