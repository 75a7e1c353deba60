// How the phone's ride relates to the one that the watch reports.

import { isRideUnderway, type LiveRide } from '@quadrello/shared';
import type { RootState } from '../types';

/** Returns the watch's ride while the phone could record it too. */
export function selectJoinableWatchRide({
  watch,
  recording,
}: RootState): LiveRide | null {
  const watchRide = watch.report?.ride;
  const isJoinable =
    watchRide &&
    isRideUnderway(watchRide.state) &&
    !recording.ride &&
    recording.closedRide?.jointId !== watchRide.jointId;
  return isJoinable ? watchRide : null;
}

// Below this share of the watch's duration, the phone has only a fragment.
const MIN_WORKOUT_DURATION_RATIO = 0.8;

/** Whether the health store gets the joint ride from the phone's recording. */
export function selectIsPhoneWorkout(
  { watch, recording: { ride } }: RootState,
  jointId: string
): boolean {
  const watchRide = watch.report?.ride;
  const watchDurationS =
    watchRide?.jointId === jointId ? watchRide.durationS : 0;
  return (
    ride?.jointId === jointId &&
    ride.totals.durationMs / 1000 >= watchDurationS * MIN_WORKOUT_DURATION_RATIO
  );
}
