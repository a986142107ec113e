import type { NeededAction } from '@folds/contract';

import type { Tone } from '@/theme/tokens';

interface Look {
  label: string;
  tone: Tone;
  /** What is being asked of me, under the item's name. */
  sentence: (who: string, isMine: boolean) => string;
}

const looks: Record<NeededAction['kind'], Look> = {
  overdue: {
    label: 'Overdue',
    tone: 'danger',
    sentence: (who, isMine) => (isMine ? `${who} still has it` : `Take it back to ${who}`),
  },
  request: { label: 'Request', tone: 'brand', sentence: (who) => `${who} asks to borrow it` },
  handoff: {
    label: 'Handoff',
    tone: 'info',
    sentence: (who, isMine) =>
      isMine ? `Confirm once ${who} has it` : `Confirm once you get it from ${who}`,
  },
  return: {
    label: 'On its way back',
    tone: 'info',
    sentence: (who) => `Confirm once ${who} returns it`,
  },
  extension: {
    label: 'More time',
    tone: 'warning',
    sentence: (who) => `${who} asks to keep it longer`,
  },
  wanted_back: {
    label: 'Wanted back',
    tone: 'warning',
    sentence: (who) => `${who} would like it back`,
  },
  incident: {
    label: 'Incident',
    tone: 'danger',
    sentence: (who) => `Agree with ${who} what to do`,
  },
  pass_choose: { label: 'Passing along', tone: 'brand', sentence: () => 'Choose who gets it' },
  pass_handoff: {
    label: 'Passing along',
    tone: 'brand',
    sentence: (who) => `Hand it over to ${who}`,
  },
  pass_receive: {
    label: 'Passing along',
    tone: 'brand',
    sentence: (who) => `Confirm that you got it from ${who}`,
  },
};

export function describeAction({ kind, person, role }: NeededAction) {
  const { sentence, ...pill } = looks[kind];
  return { pill, sentence: sentence(person?.displayName ?? 'someone', role === 'owner') };
}

/** The screen on which it is answered. */
export function placeOf({ incidentId, loanId, itemId }: NeededAction) {
  if (incidentId) return { screen: 'Incident', id: incidentId } as const;
  if (loanId) return { screen: 'Loan', id: loanId } as const;
  return { screen: 'Item', id: itemId ?? '' } as const;
}
