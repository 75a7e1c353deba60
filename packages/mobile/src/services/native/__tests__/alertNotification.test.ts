// Tests of what an alert passes to Notifee.

import notifee, { AndroidImportance } from '@notifee/react-native';
import { showAlert } from '../alertNotification';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock')
);

const CONTENT = {
  title: 'New tile',
  body: '3 this ride',
  channelName: 'Alerts',
};

it('creates a channel with sound under the translated name', async () => {
  await showAlert(CONTENT);

  expect(notifee.createChannel).toHaveBeenLastCalledWith({
    id: 'alert',
    name: 'Alerts',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
});

it('posts under a fixed id, so that it replaces the last alert', async () => {
  await showAlert(CONTENT);

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({
      id: 'alert',
      title: 'New tile',
      body: '3 this ride',
    })
  );
});

it('posts before the caller continues once the channel exists', async () => {
  await showAlert(CONTENT);

  void showAlert({ ...CONTENT, title: 'Second tile' });

  expect(notifee.displayNotification).toHaveBeenLastCalledWith(
    expect.objectContaining({ title: 'Second tile' })
  );
});
