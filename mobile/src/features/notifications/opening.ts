import { StackActions } from '@react-navigation/native';

import { sheetHoldsInput } from '@/components/useInputGuard';
import { navigationRef } from '@/services/routes';
import { confirmDiscard } from '@/stores/dialogs';

import { noteSeen } from './reading';
import type { Subject } from './subject';

/** Whether the subject's screen is the one in front. With no subject, that screen is the inbox. */
export function isInFront(subject: Subject | null): boolean {
  const { name, params } = navigationRef.getCurrentRoute() ?? {};
  if (!subject) return name === 'Inbox';
  return name === subject.screen && (params as { id: string }).id === subject.id;
}

/** Goes to a subject, or else to the inbox. Resolves false if the person would rather stay. */
export async function openSubject(subject: Subject | null): Promise<boolean> {
  if (isInFront(subject)) return true;
  if (sheetHoldsInput() && !(await confirmDiscard())) return false;
  // `navigate` would reuse a front screen of the same kind, and lose what was typed on it.
  if (subject) navigationRef.dispatch(StackActions.push(subject.screen, { id: subject.id }));
  else navigationRef.navigate('Inbox');
  return true;
}

export async function openAlert(alertId: string, subject: Subject | null): Promise<void> {
  if (await openSubject(subject)) await noteSeen({ ids: [alertId] });
}
