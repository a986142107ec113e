import { api } from '@folds/contract';
import { getActionFromState, getPathFromState } from '@react-navigation/native';
import { InteractionManager, Platform } from 'react-native';
import { z } from 'zod';

import { announcePasswordChange, notePasswordChange } from '@/features/account/changePassword';
import { finishSignIn, isReturnLink } from '@/features/auth/signInFlow';
import {
  findInterruptedPick,
  forgetPhotos,
  forgetShownPhotos,
} from '@/features/media/devicePhotos';
import { onForgotten } from '@/services/cache';
import { launchLink, onLink, showPath } from '@/services/links';
import { keepReadsFresh } from '@/services/refetching';
import { navigationRef } from '@/services/routes';
import { onSignOut, restoreSession } from '@/services/session';
import { useDialogs } from '@/stores/dialogs';
import { currentSession } from '@/stores/session';
import { hideToast } from '@/stores/toasts';

import {
  dropDestination,
  keepDestination,
  restoreDestination,
  useDestination,
} from './destination';
import { homePath, linking, pathIn, stateAt } from './linking';

// Once a schema is warm, zod would try to compile it with `eval`, which the web app's policy forbids.
z.config({ jitless: true });

// A list on the web draws further rows only when the browser is idle, which a busy one never is.
// Given a deadline, it uses a timer instead.
if (Platform.OS === 'web') InteractionManager.setDeadline(50);

// The photos of a Fold that was left or lost must not outlast its lists.
onForgotten(api.getFold, forgetShownPhotos);

onSignOut(forgetPhotos);
onSignOut(() => {
  hideToast();
  useDialogs.getState().current?.answer(false);
  return dropDestination();
});

async function openLink(url: string): Promise<void> {
  if (isReturnLink(url)) {
    // The one-time code leaves the address bar, and so the history, before anything else happens.
    showPath(homePath);
    return finishSignIn(url);
  }

  const path = pathIn(url);
  const state = stateAt(path);
  if (!state || path.replace(/\/$/, '') === homePath) return;

  const hasTabs = navigationRef.isReady() && navigationRef.getRootState()?.routeNames[0] === 'Tabs';
  const action = hasTabs && getActionFromState(state, linking.config);
  if (action) navigationRef.dispatch(action);
  else await keepDestination(path);
}

/** Makes the next navigator open on Home, wherever a link was leading. */
export function returnHome(): void {
  void dropDestination();
  showPath(homePath);
}

/** Does all that must come before the first screen. It returns the way to stop hearing links. */
export async function start(): Promise<() => void> {
  keepReadsFresh();
  await Promise.all([restoreSession(), restoreDestination()]);
  // A sign-in can end in a background task, where Android will not clear the image cache.
  if (!currentSession()) void forgetPhotos();

  const url = launchLink();
  const stopHearing = onLink((link) => void openLink(link));
  const form = await findInterruptedPick();
  if (form) await openLink(getPathFromState({ routes: [form] }, linking.config));
  else if (url) {
    await notePasswordChange(url);
    await openLink(url);
  }
  await announcePasswordChange();
  showPath(useDestination.getState().path ?? homePath);
  return stopHearing;
}
