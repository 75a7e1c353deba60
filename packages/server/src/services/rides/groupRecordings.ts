// Decides for each incoming recording whether it starts a ride, joins one or is
// dropped. It does no I/O.

import {
  hasSimilarStartAndDistance,
  isImportedSource,
  isSameRide,
} from '@quadrello/shared';
import type { Tombstone } from '../../db/schema/rides';
import type { PreparedRecording, Recording } from './prepareRecording';
import type { RideGroup } from './rideGroups';

/** `duplicate` matches an existing ride, and `deleted` a deleted one. */
export type StoreOutcome = 'added' | 'duplicate' | 'deleted';

export interface Grouping {
  /** One for each incoming recording, in the same order. */
  outcomes: StoreOutcome[];
  changedGroups: RideGroup[];
}

type ExternalReference = Pick<Recording, 'platform' | 'externalId'>;

/** Two platforms can issue the same id. */
function getQualifiedExternalId({
  platform,
  externalId,
}: ExternalReference): string | null {
  return externalId === null ? null : `${platform}:${externalId}`;
}

function matchesGroup(recording: Recording, group: RideGroup): boolean {
  return group.recordings.some(member =>
    isSameRide(
      { ...recording, externalId: getQualifiedExternalId(recording) },
      { ...member, externalId: getQualifiedExternalId(member) }
    )
  );
}

/** A file never matches: importing it again is how a rider undoes a deletion. */
function matchesTombstone(recording: Recording, tombstone: Tombstone): boolean {
  const hasSameExternalId =
    recording.externalId !== null &&
    getQualifiedExternalId(recording) === getQualifiedExternalId(tombstone);
  return (
    recording.source !== 'file' &&
    (hasSameExternalId || hasSimilarStartAndDistance(recording, tombstone))
  );
}

/** A device's recording is never redundant, because its id must stay valid. */
function isRedundant(recording: Recording, members: Recording[]): boolean {
  const hasKnownSource = members.some(
    ({ source, platform }) =>
      source === recording.source &&
      (source !== 'platform' || platform === recording.platform)
  );
  const knownTileIds = new Set(
    members.flatMap(member => member.tileVisits.map(visit => visit.tileId))
  );
  return (
    isImportedSource(recording.source) &&
    hasKnownSource &&
    recording.tileVisits.every(visit => knownTileIds.has(visit.tileId))
  );
}

/**
 * Moves everything into the group that arrived first. A recording that matches
 * several rides unites them, as it would have if it had arrived before them.
 */
function joinGroups(
  recording: PreparedRecording,
  [firstGroup, ...laterGroups]: RideGroup[]
): void {
  firstGroup.recordings.push(recording);
  for (const group of laterGroups) {
    firstGroup.customTitle ??= group.customTitle;
    firstGroup.recordings.push(...group.recordings);
    group.recordings = [];
  }
}

/** `storedGroups` must be in order of arrival. Its groups are modified. */
export function groupRecordings(
  incomingRecordings: readonly PreparedRecording[],
  storedGroups: readonly RideGroup[],
  tombstones: readonly Tombstone[]
): Grouping {
  const groups = [...storedGroups];
  const changedGroups = new Set<RideGroup>();
  const outcomes: StoreOutcome[] = [];

  for (const recording of incomingRecordings) {
    const matches = groups.filter(group => matchesGroup(recording, group));
    if (matches.length > 0) {
      outcomes.push('duplicate');
      const members = matches.flatMap(group => group.recordings);
      if (matches.length > 1 || !isRedundant(recording, members)) {
        joinGroups(recording, matches);
        matches.forEach(group => changedGroups.add(group));
      }
    } else if (tombstones.some(entry => matchesTombstone(recording, entry))) {
      outcomes.push('deleted');
    } else {
      outcomes.push('added');
      const group = {
        rideId: recording.id,
        customTitle: null,
        recordings: [recording],
      };
      groups.push(group);
      changedGroups.add(group);
    }
  }
  return { outcomes, changedGroups: [...changedGroups] };
}
