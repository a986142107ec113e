import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { onSignOut, restoreSession } from '@/services/session';

import { listenForAlerts } from './alerts';

const task = 'folds.check-alerts';

// At module scope, because the phone may start the bundle for this alone and mount nothing.
TaskManager.defineTask(task, async () => {
  await restoreSession();
  await listenForAlerts();
  return BackgroundTask.BackgroundTaskResult.Success;
});

onSignOut(() => BackgroundTask.unregisterTaskAsync(task));

/** Asks for the shortest interval there is, in minutes. The phone decides when it really runs. */
export const scheduleBackgroundCheck = (): Promise<void> =>
  BackgroundTask.registerTaskAsync(task, { minimumInterval: 15 });
