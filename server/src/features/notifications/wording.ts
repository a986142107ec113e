import type { NotificationKind, NotificationPrefs } from '@folds/contract';

type Wording = [toggle: keyof NotificationPrefs, sentence: (who: string, what: string) => string];

/** For each kind of alert, the toggle that silences it and what it says. */
export const wording: Record<NotificationKind, Wording> = {
  loan_requested: ['requests', (who, item) => `${who} asked to borrow ${item}.`],
  loan_accepted: ['requests', (who, item) => `${who} accepted your request for ${item}.`],
  loan_declined: ['requests', (who, item) => `${who} declined your request for ${item}.`],
  loan_cancelled: ['requests', (who, item) => `${who} cancelled the loan of ${item}.`],
  loan_expired: [
    'requests',
    (_, item) => `The request for ${item} expired: its dates have passed.`,
  ],
  loan_out_of_sight: [
    'requests',
    (_, item) => `The request for ${item} was cancelled: it is no longer shared between you.`,
  ],
  loan_handoff_confirmed: [
    'requests',
    (who, item) => `${who} confirmed the handoff of ${item}. Please confirm it too.`,
  ],
  loan_handed_off: ['requests', (who, item) => `${who} also confirmed the handoff of ${item}.`],

  loan_returning: ['returns', (who, item) => `${item} is on its way back from ${who}.`],
  loan_returned: ['returns', (who, item) => `${who} has ${item} back.`],
  loan_extension_asked: ['returns', (who, item) => `${who} asked to keep ${item} longer.`],
  loan_extension_accepted: [
    'returns',
    (who, item) => `${who} agreed that you keep ${item} longer.`,
  ],
  loan_extension_declined: ['returns', (who, item) => `${who} needs ${item} by the agreed date.`],
  loan_asked_back: ['returns', (who, item) => `${who} would like ${item} back.`],
  loan_closed_back: [
    'returns',
    (who, item) => `${who} already has ${item} back and closed the loan.`,
  ],
  loan_closed_lost: ['returns', (who, item) => `${who} closed the loan of ${item} as lost.`],
  loan_closed_by_host: ['returns', (_, item) => `The server’s host closed the loan of ${item}.`],
  loan_due_tomorrow: ['returns', (_, item) => `${item} is due back tomorrow.`],
  loan_overdue: [
    'returns',
    (_, item) => `${item} is overdue. Return it, or ask to keep it longer.`,
  ],

  fold_joined: ['requests', (who, fold) => `${who} joined ${fold}.`],
  fold_removed: ['requests', (_, fold) => `You were removed from ${fold}.`],
  fold_admin: ['requests', (_, fold) => `You are now the admin of ${fold}.`],
  fold_deleted: ['requests', (_, fold) => `The admin deleted ${fold}.`],

  incident_opened: ['incidents', (who, item) => `${who} opened an incident about ${item}.`],
  incident_commented: ['incidents', (who, item) => `${who} commented on the ${item} incident.`],
  incident_proposed: ['incidents', (who, item) => `${who} made a new proposal about ${item}.`],
  incident_accepted: ['incidents', (who, item) => `${who} accepted the proposal about ${item}.`],
  incident_agreed: [
    'incidents',
    (who, item) => `You and ${who} agreed on what to do about ${item}.`,
  ],
  incident_closed: ['incidents', (_, item) => `The incident about ${item} is closed.`],

  pass_claimed: ['requests', (who, item) => `${who} would like ${item}.`],
  pass_claim_withdrawn: ['requests', (who, item) => `${who} no longer wants ${item}.`],
  pass_chosen: ['requests', (who, item) => `${who} chose you to have ${item}.`],
  pass_handed_off: [
    'requests',
    (who, item) => `${who} handed over ${item}. Confirm that you have it.`,
  ],
  pass_received: ['requests', (who, item) => `${item} now belongs to ${who}.`],
  pass_ended: ['requests', (_, item) => `${item} is no longer being passed along.`],
};
