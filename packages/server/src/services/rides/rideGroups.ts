// Loads rides as groups of recordings, the form in which they are changed.

import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { recordings, rides } from '../../db/schema/rides';
import type { PreparedRecording, Recording } from './prepareRecording';

export interface StoredRecording extends Recording {
  rideId: string;
}

export type GroupedRecording = StoredRecording | PreparedRecording;

export interface RideGroup {
  rideId: string;
  customTitle: string | null;
  /** Saving a group without recordings deletes its ride. */
  recordings: GroupedRecording[];
}

export function isStored(
  recording: GroupedRecording
): recording is StoredRecording {
  return 'rideId' in recording;
}

/**
 * Returns the rides that have a recording for which `recordingCondition` holds,
 * in order of arrival, each with all of its recordings.
 */
export async function loadRideGroups(
  queryable: Queryable,
  userId: string,
  recordingCondition: SQL | undefined
): Promise<RideGroup[]> {
  const rideIds = queryable
    .select({ rideId: recordings.rideId })
    .from(recordings)
    .where(and(eq(recordings.userId, userId), recordingCondition));
  const rows = await queryable
    .select({ recording: recordings, customTitle: rides.customTitle })
    .from(rides)
    .innerJoin(
      recordings,
      and(eq(recordings.userId, userId), eq(recordings.rideId, rides.id))
    )
    .where(and(eq(rides.userId, userId), inArray(rides.id, rideIds)))
    .orderBy(rides.arrivalOrder);

  const groups = new Map<string, RideGroup>();
  for (const { recording, customTitle } of rows) {
    const { rideId } = recording;
    const group = groups.get(rideId) ?? { rideId, customTitle, recordings: [] };
    group.recordings.push(recording);
    groups.set(rideId, group);
  }
  return [...groups.values()];
}
