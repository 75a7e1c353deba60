// Orders the calls to the platform's ongoing ride notification.

import { createOperationQueue } from '../../helpers/operationQueue';
import type { NotificationService } from '../device';
import {
  startOngoingNotification,
  stopOngoingNotification,
  updateOngoingNotification,
} from './ongoingNotification';
import { appLifecycle } from './system';

// An update that completed after a stop would start Android's service again.
const enqueueOperation = createOperationQueue();

export const rideNotification: Omit<NotificationService, 'showAlert'> = {
  startRideNotification: content =>
    enqueueOperation(async () => {
      // The when-in-use permission of both platforms starts location updates
      // only in the foreground.
      if (!appLifecycle.isForeground()) {
        throw new Error('Recording cannot start in app state "background"');
      }
      await startOngoingNotification(content);
    }),
  updateRideNotification: content =>
    enqueueOperation(() => updateOngoingNotification(content)),
  stopRideNotification: () => enqueueOperation(stopOngoingNotification),
};
