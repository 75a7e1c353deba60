// Tests of the ride's foreground service on Android.

import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import { AppState } from 'react-native';
import { registerBackgroundTasks } from '../backgroundTasks';
import { rideNotification } from '../rideNotification';
import { NOTIFICATION_CONTENT } from './fixtures';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);
jest.mock('../ongoingNotification', () =>
  jest.requireActual('../ongoingNotification.android')
);

const { startRideNotification, updateRideNotification, stopRideNotification } =
  rideNotification;

function runServiceTask() {
  const onTaskEnd = jest.fn();
  registerBackgroundTasks();
  const [runTask] = notifee.registerForegroundService.mock.lastCall;
  runTask().then(onTaskEnd);
  return onTaskEnd;
}

beforeEach(async () => {
  AppState.currentState = 'active';
  await stopRideNotification();
  jest.clearAllMocks();
});

it('starts a foreground service of the location type', async () => {
  await startRideNotification(NOTIFICATION_CONTENT);

  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(notification.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
  });
});

it('rejects a start while the app is in the background', async () => {
  AppState.currentState = 'background';

  await expect(startRideNotification(NOTIFICATION_CONTENT)).rejects.toThrow(
    'background'
  );
  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('updates the notification under the same id', async () => {
  await startRideNotification(NOTIFICATION_CONTENT);
  await updateRideNotification({ ...NOTIFICATION_CONTENT, body: '1.3 km' });

  expect(notifee.displayNotification.mock.calls).toMatchObject([
    [{ id: 'ride', body: '1.2 km' }],
    [{ id: 'ride', body: '1.3 km' }],
  ]);
});

it('escapes HTML in the body', async () => {
  await startRideNotification({ ...NOTIFICATION_CONTENT, body: 'Left <B2>' });

  const [notification] = notifee.displayNotification.mock.lastCall;
  expect(notification.body).toBe('Left &lt;B2&gt;');
});

it('does not restart the service for an update that follows a stop', async () => {
  await Promise.all([
    startRideNotification(NOTIFICATION_CONTENT),
    stopRideNotification(),
    updateRideNotification(NOTIFICATION_CONTENT),
  ]);

  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
});

it('keeps the service task pending during the ride', async () => {
  await startRideNotification(NOTIFICATION_CONTENT);
  const onTaskEnd = runServiceTask();

  await updateRideNotification(NOTIFICATION_CONTENT);

  expect(onTaskEnd).not.toHaveBeenCalled();
});

it('ends the service task on stop', async () => {
  await startRideNotification(NOTIFICATION_CONTENT);
  const onTaskEnd = runServiceTask();

  await stopRideNotification();

  expect(onTaskEnd).toHaveBeenCalled();
});
