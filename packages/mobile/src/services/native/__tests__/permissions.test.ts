// Tests of the notification permission adapter.

import {
  checkNotifications,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from '../permissions';

jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock')
);

it('requests alerts and sound, and no badge', async () => {
  await permissions.requestNotificationPermission();

  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it.each([
  [true, 'granted'],
  [false, 'blocked'],
])(
  'resolves to %s for the notification status %s',
  async (expected, status) => {
    checkNotifications.mockResolvedValueOnce({ status });

    expect(await permissions.hasNotificationPermission()).toBe(expected);
  }
);
