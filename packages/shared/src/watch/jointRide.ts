// How pause, resume, stop, save and discard carry between two devices that
// record one ride. Both devices apply this rule to the other's state.

import type { LiveRide, LiveRideState } from './protocol';

// An older change happened while the link was down, and this device has
// recorded on its own since.
const MAX_STATE_AGE_S = 60;

// Discarding a fragment must not delete the other device's whole ride.
const MIN_DISCARD_DURATION_RATIO = 0.8;

function resolveFinishedState(
  local: LiveRide,
  remote: LiveRide
): LiveRideState {
  const coversLocalRide =
    remote.durationS >= local.durationS * MIN_DISCARD_DURATION_RATIO;
  const isDecided =
    remote.state === 'saved' ||
    (remote.state === 'discarded' && coversLocalRide);
  return isDecided ? remote.state : local.state;
}

export function isRideUnderway(state: LiveRideState): boolean {
  return state === 'recording' || state === 'paused';
}

/** Returns the state that the device with the `local` ride moves to. */
export function resolveJointState(
  local: LiveRide,
  remote: LiveRide
): LiveRideState {
  if (local.jointId !== remote.jointId) {
    return local.state;
  }
  if (local.state === 'finished') {
    return resolveFinishedState(local, remote);
  }
  const isRemoteCurrent =
    remote.stateAgeS <= MAX_STATE_AGE_S && remote.stateAgeS < local.stateAgeS;
  if (!isRideUnderway(local.state) || !isRemoteCurrent) {
    return local.state;
  }
  return isRideUnderway(remote.state) ? remote.state : 'finished';
}
