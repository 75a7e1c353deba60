// Notifee's background tasks. Android runs JavaScript timers in the background
// only while the foreground service's task is pending.

import notifee from '@notifee/react-native';

let serviceTask: Promise<void> = Promise.resolve();

/** Keeps the service's task pending until the returned function is called. */
export function beginServiceTask(): () => void {
  let resolveTask: () => void;
  serviceTask = new Promise(resolve => {
    resolveTask = resolve;
  });
  return () => resolveTask();
}

export function registerBackgroundTasks(): void {
  notifee.registerForegroundService(() => serviceTask);
  // Notifee requires a handler, although a tap only has to open the app.
  notifee.onBackgroundEvent(() => Promise.resolve());
}
