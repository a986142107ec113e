import { resolution, type Incident, type IncidentType, type Resolution } from '@folds/contract';

import type { Choice } from '@/components/choices';
import type { Tone } from '@/theme/tokens';

export const incidentTypes: Record<IncidentType, Omit<Choice<never>, 'value'>> = {
  lost: { label: 'Lost', icon: 'help-circle-outline' },
  damaged: { label: 'Damaged', icon: 'bandage-outline' },
};

export const resolutions: Record<Resolution, Required<Omit<Choice<never>, 'value'>>> = {
  repair: { label: 'Repair', description: 'Get it fixed', icon: 'construct-outline' },
  replace: { label: 'Replace', description: 'Get another one', icon: 'swap-horizontal-outline' },
  compensate: { label: 'Compensate', description: 'Pay an agreed amount', icon: 'cash-outline' },
  forgive: { label: 'Forgive', description: 'Let it go, nothing owed', icon: 'heart-outline' },
  other: { label: 'Other', description: 'As agreed in the comments', icon: 'chatbubbles-outline' },
};

export const resolutionChoices = resolution.options.map((value) => ({
  value,
  ...resolutions[value],
}));

export const titleOf = ({ type, itemName }: Incident): string =>
  `${incidentTypes[type].label}: ${itemName}`;

/** A party as the caller speaks of them. */
export function nameOf(incident: Incident, personId: string): string {
  if (incident[incident.role].id === personId) return 'You';
  return (incident.role === 'owner' ? incident.borrower : incident.owner).displayName;
}

interface Standing {
  label: string;
  tone: Tone;
  sentence: string;
}

/** The chip on an incident, and what happens next. */
export function standingOf(incident: Incident): Standing {
  const { state, memberLeft, role } = incident;
  if (state === 'closed') {
    return { label: 'Closed', tone: 'neutral', sentence: 'You sorted this out together.' };
  }
  if (memberLeft) {
    const sentence = 'The other person deleted their account, so this can no longer change.';
    return { label: 'Member left', tone: 'neutral', sentence };
  }
  if (state === 'agreed') {
    const sentence = 'You both accepted. This closes by itself within a minute.';
    return { label: 'Agreed', tone: 'success', sentence };
  }
  const other = role === 'owner' ? incident.borrower : incident.owner;
  const advice =
    incident.proposedBy === other.id
      ? 'Accept this, or propose something else.'
      : 'Your own proposal needs accepting too.';
  const sentence = incident[`${role}Accepted`]
    ? `Waiting for ${other.displayName} to accept.`
    : `${advice} It closes once you both accept.`;
  return { label: 'Open', tone: 'warning', sentence };
}

/** What a loan says of its latest incident. */
export function noticeFor({ state, memberLeft }: Pick<Incident, 'state' | 'memberLeft'>): {
  message: string;
  tone: Tone;
} {
  if (state === 'closed') return { message: 'The incident is closed.', tone: 'neutral' };
  if (memberLeft) return { message: 'The member left before it was resolved.', tone: 'neutral' };
  return state === 'agreed'
    ? { message: 'You have agreed what to do.', tone: 'success' }
    : { message: 'This loan has an open incident. Agree together what to do.', tone: 'warning' };
}
