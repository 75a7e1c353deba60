// Sets the title that overrides those of a ride's recordings.

import type { Ride } from '@quadrello/shared';
import { runTransaction, type Database } from '../../db/client';
import { rides } from '../../db/schema/rides';
import { lockUser } from '../account/users';
import { sanitizeTitle } from '../titles';
import { getRide, hasRideId } from './rideQueries';

export function renameRide(
  database: Database,
  userId: string,
  id: string,
  title: string
): Promise<Ride> {
  return runTransaction(database, async transaction => {
    // Without the lock, a concurrent merge would write the old title back.
    await lockUser(transaction, userId);
    await transaction
      .update(rides)
      .set({ customTitle: sanitizeTitle(title) })
      .where(hasRideId(userId, id));
    return getRide(transaction, userId, id);
  });
}
