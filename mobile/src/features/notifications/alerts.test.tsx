import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { navigationRef } from '@/services/routes';
import { signOut } from '@/services/session';

import { drillAmong } from '../../../../e2e/support/lending';
import { launch, newPerson, rememberSignIn } from '../../../test/app';

const [[, backgroundTask]] = jest.mocked(TaskManager.defineTask).mock.calls;
const raised = jest.mocked(Notifications.scheduleNotificationAsync);

/** Ada's app is closed when Ben asks for her drill, and the phone then runs the task twice. */
async function ringWhileClosed() {
  const [ada, ben] = await Promise.all([newPerson('Ada'), newPerson('Ben')]);
  const { ask } = await drillAmong(ada, ben);
  await rememberSignIn(ada);
  raised.mockClear();

  AppState.currentState = 'background';
  await backgroundTask();
  const loan = await ask(ben);
  await backgroundTask();
  await backgroundTask();
  AppState.currentState = 'active';

  const tap = { notification: { request: raised.mock.lastCall[0] } };
  return { loan, tap, ben };
}

test('a closed app rings once, and a tap starts it on the loan', async () => {
  const { loan, tap } = await ringWhileClosed();
  expect(raised.mock.calls.flat()).toMatchObject([
    {
      content: { body: 'Ben asked to borrow Drill.' },
      trigger: Platform.OS === 'android' ? { channelId: 'alerts' } : null,
    },
  ]);

  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tap);
  await launch();
  await screen.findByText('Ben would like to borrow Drill.');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Loan', params: { id: loan.id } });
  await screen.findByText('Ben asked to borrow it');
});

test('signing out empties the tray, and an old tap opens nothing for the next person', async () => {
  const { tap, ben } = await ringWhileClosed();
  jest.mocked(Notifications.dismissAllNotificationsAsync).mockClear();
  await signOut();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();

  await rememberSignIn(ben);
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(tap);
  await launch();
  await screen.findByText('Maple Street');
  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Home' });
});
