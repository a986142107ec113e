import type { Incident } from '@folds/contract';

import { conflict } from '../../platform/errors';

export type IncidentAction = Incident['actions'][number];

type Facts = Pick<Incident, 'state' | 'memberLeft' | 'role' | 'ownerAccepted' | 'borrowerAccepted'>;

export function actionsOn(incident: Facts): IncidentAction[] {
  if (incident.state === 'closed' || incident.memberLeft) return [];
  if (incident.state === 'agreed') return ['comments', 'propose', 'close'];
  return incident[`${incident.role}Accepted`]
    ? ['comments', 'propose']
    : ['comments', 'propose', 'accept'];
}

/** Refuses whatever the incident's `actions` do not list. */
export function requireIncidentAction(
  { actions, state, memberLeft }: Incident,
  action: IncidentAction
) {
  if (actions.includes(action)) return;
  if (state === 'closed') throw conflict('This incident is closed.');
  if (memberLeft) throw conflict('The other person has deleted their account.');
  throw conflict('You both need to accept the same resolution first.');
}
