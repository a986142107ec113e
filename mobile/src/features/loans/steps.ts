import { api, type Loan, type LoanAction } from '@folds/contract';

import type { IconName } from '@/components/Icon';
import { formatDate } from '@/services/dates';

import { partnerIn } from './status';

/** What a party can do to a loan. Closing counts twice, once for each outcome. */
export type Step = Exclude<LoanAction, 'incidents' | 'close'> | 'close-back' | 'close-lost';

export const endpoints = {
  accept: api.acceptLoan,
  decline: api.declineLoan,
  cancel: api.cancelLoan,
  'confirm-handoff': api.confirmHandoff,
  'start-return': api.startReturn,
  'confirm-return': api.confirmReturn,
  'ask-extension': api.askExtension,
  'accept-extension': api.acceptExtension,
  'decline-extension': api.declineExtension,
  'ask-back': api.askBack,
  'close-back': api.closeLoan,
  'close-lost': api.closeLoan,
} satisfies Record<Step, unknown>;

/** The steps that the server would take now. */
export function stepsOn({ actions, canCloseAsLost }: Loan): Step[] {
  return actions.flatMap((action): Step[] => {
    if (action === 'incidents') return [];
    if (action !== 'close') return [action];
    // Confirming the return already says that it is back.
    const back: Step[] = actions.includes('confirm-return') ? [] : ['close-back'];
    return canCloseAsLost ? [...back, 'close-lost'] : back;
  });
}

interface StepWords {
  label: string;
  icon: IconName;
  /** What will happen, for a step that is taken from a sheet. */
  effect?: string;
  /** The sheet's button, where it differs from the label. */
  submit?: string;
  destructive?: boolean;
}

export function wordsFor(step: Step, loan: Loan): StepWords {
  const them = partnerIn(loan).displayName;
  const due = formatDate(loan.untilDate);
  const later = formatDate(loan.extensionDate ?? loan.untilDate);
  const thing = loan.state === 'requested' ? 'request' : 'loan';
  const words: Record<Step, StepWords> = {
    accept: { label: 'Accept', icon: 'checkmark' },
    decline: {
      label: 'Decline',
      icon: 'close',
      effect: `${them} will be told, and can ask again another time.`,
      submit: 'Decline request',
      destructive: true,
    },
    cancel: {
      label: `Cancel ${thing}`,
      icon: 'close',
      effect: `This ends the ${thing}, and ${them} will be told.`,
      submit: `Yes, cancel the ${thing}`,
      destructive: true,
    },
    'confirm-handoff': {
      label: 'Confirm handoff',
      icon: 'hand-left-outline',
      effect: 'The loan starts once you have both confirmed.',
      submit: 'Confirm',
    },
    'start-return': { label: 'On its way back', icon: 'arrow-undo-outline' },
    'confirm-return': { label: 'Confirm return', icon: 'checkmark-done' },
    'ask-extension': {
      label: 'Ask to keep it longer',
      icon: 'calendar-outline',
      effect: `It stays due back on ${due} unless ${them} agrees.`,
      submit: 'Send request',
    },
    'accept-extension': { label: `Agree to ${later}`, icon: 'checkmark' },
    'decline-extension': {
      label: `Keep to ${due}`,
      icon: 'close',
      effect: `${them} will be told that it is still due back on ${due}.`,
      submit: 'Keep the date',
    },
    'ask-back': {
      label: 'Ask for it back',
      icon: 'chatbubble-ellipses-outline',
      effect: `${them} gets an alert. You can ask once a day.`,
      submit: `Ask ${them}`,
    },
    'close-back': {
      label: 'I already have it back',
      icon: 'checkmark-done',
      effect: `This finishes the loan without waiting for ${them}, who will be told.`,
      submit: 'Close the loan',
    },
    'close-lost': {
      label: 'Close as lost',
      icon: 'help-buoy-outline',
      effect: `This finishes the loan and archives ${loan.itemName}. If it turns up, you can restore it from Items.`,
      submit: 'Close the loan as lost',
      destructive: true,
    },
  };
  return words[step];
}
