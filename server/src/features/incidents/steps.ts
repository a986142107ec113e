import type { Updateable } from 'kysely';

import { limits } from '@folds/contract';
import type { Resolution } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import type { Tables } from '../../platform/database/tables';
import { ApiError, conflict } from '../../platform/errors';

import { getIncident, lockIncident } from './detail';
import { requireIncidentAction } from './rules';

/** Triggers see to what follows: reset flags, agreement, the closing time and the alert. */
async function record(caller: Caller, id: string, changes: Updateable<Tables['incidents']>) {
  await caller.db.updateTable('incidents').set(changes).where('id', '=', id).execute();
  return getIncident(caller, id);
}

export async function comment(caller: Caller, id: string, body: string) {
  const incident = await lockIncident(caller, id);
  requireIncidentAction(incident, 'comments');
  const mine = incident.comments.filter(({ authorId }) => authorId === caller.userId);
  if (mine.length >= limits.incidentComments) {
    const message = `You can write at most ${limits.incidentComments} comments on an incident.`;
    throw new ApiError('limit_reached', message);
  }
  await caller.db.insertInto('incidentComments').values({ incidentId: id, body }).execute();
  return getIncident(caller, id);
}

export async function propose(caller: Caller, id: string, proposal: Resolution) {
  requireIncidentAction(await lockIncident(caller, id), 'propose');
  return record(caller, id, { proposal });
}

export async function accept(caller: Caller, id: string, seenVersion: number) {
  const incident = await lockIncident(caller, id);
  if (seenVersion !== incident.proposalVersion) {
    throw conflict('There is a new proposal. Have another look.');
  }
  const myFlag = `${incident.role}Accepted` as const;
  if (incident[myFlag]) return incident;
  requireIncidentAction(incident, 'accept');
  return record(caller, id, { [myFlag]: true });
}

export async function close(caller: Caller, id: string) {
  const incident = await lockIncident(caller, id);
  // "Close now" may arrive just after the minute ran out, or after the other party's.
  if (incident.state === 'closed') return incident;
  requireIncidentAction(incident, 'close');
  return record(caller, id, { state: 'closed' });
}
