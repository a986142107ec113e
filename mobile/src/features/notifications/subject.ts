import type { Notification } from '@folds/contract';

/** The screen that shows what an alert is about. */
export interface Subject {
  screen: 'Incident' | 'Loan' | 'Item' | 'Fold';
  id: string;
}

/** Null where the news is that there is no longer anything to see. */
export function subjectOf(alert: Notification): Subject | null {
  const { kind, incidentId, loanId, itemId, foldId } = alert;
  if (kind === 'fold_removed' || kind === 'fold_deleted') return null;
  // The item is now shared as its new owner chose, and an offer may have ended with the item.
  if (kind === 'pass_received' || kind === 'pass_ended') return null;
  if (incidentId) return { screen: 'Incident', id: incidentId };
  if (loanId) return { screen: 'Loan', id: loanId };
  if (itemId) return { screen: 'Item', id: itemId };
  return foldId ? { screen: 'Fold', id: foldId } : null;
}
