// Deletes a ride and leaves a tombstone for each of its recordings.

import { runTransaction, type Database } from '../../db/client';
import { tombstones } from '../../db/schema/rides';
import { lockUser } from '../account/users';
import { getRideGroup } from './rideQueries';
import { saveRideGroups } from './saveRideGroups';

export function deleteRide(
  database: Database,
  userId: string,
  id: string
): Promise<void> {
  return runTransaction(database, async transaction => {
    await lockUser(transaction, userId);
    const group = await getRideGroup(transaction, userId, id);
    await transaction.insert(tombstones).values(
      group.recordings.map(recording => ({
        userId,
        recordingId: recording.id,
        platform: recording.platform,
        externalId: recording.externalId,
        startedAtMs: recording.startedAtMs,
        bridgedDistanceM: recording.bridgedDistanceM,
      }))
    );
    await saveRideGroups(transaction, userId, [{ ...group, recordings: [] }]);
  });
}
