// Tests of what the Live Activity adapter passes to its native module.

import { NativeModules } from 'react-native';
import {
  startOngoingNotification,
  stopOngoingNotification,
  updateOngoingNotification,
} from '../ongoingNotification.ios';
import { NOTIFICATION_CONTENT } from './fixtures';

jest.mock('react-native', () => ({
  NativeModules: {
    RideActivityModule: {
      startActivity: jest.fn(),
      updateActivity: jest.fn(),
      endActivities: jest.fn(),
    },
  },
}));

const { startActivity, updateActivity, endActivities } =
  NativeModules.RideActivityModule;

beforeEach(() => {
  jest.clearAllMocks();
});

it('starts the Live Activity with the title and the body', async () => {
  await startOngoingNotification(NOTIFICATION_CONTENT);

  expect(startActivity).toHaveBeenCalledWith('Recording', '1.2 km');
});

it('resolves when the user has turned Live Activities off', async () => {
  startActivity.mockRejectedValueOnce(new Error('activity_request_failed'));

  await expect(
    startOngoingNotification(NOTIFICATION_CONTENT)
  ).resolves.toBeUndefined();
});

it('updates the Live Activity', async () => {
  await updateOngoingNotification(NOTIFICATION_CONTENT);

  expect(updateActivity).toHaveBeenCalledWith('Recording', '1.2 km');
});

it('ends the activities on a stop without an earlier start', async () => {
  await stopOngoingNotification();

  expect(endActivities).toHaveBeenCalled();
});
