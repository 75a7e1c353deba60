// The work of a parser thread on one activity file: from its bytes on disk to a
// recording that is ready to store, or the reason to skip it.

import type { SkipReason } from '@quadrello/shared';
import {
  FileError,
  type ActivityFile,
  type TrackExclusion,
} from '../activityFiles/activityFile';
import { classifyActivity } from '../activityFiles/classifyActivity';
import { readActivityFile } from '../activityFiles/readActivityFile';
import { sanitizeTitle } from '../titles';
import {
  prepareRecording,
  type PreparedRecording,
} from '../rides/prepareRecording';
import { readContent, type FileSource, type SizeLimits } from './fileContent';

/** What an archive states about a file. It takes precedence over the file. */
export interface ArchiveMetadata {
  title?: string;
  stravaActivityId?: string;
  exclusion?: TrackExclusion | null;
}

export interface ActivityTask {
  source: FileSource;
  metadata?: ArchiveMetadata;
  hrUploadAllowed: boolean;
}

export type ActivityOutcome =
  | { recording: PreparedRecording }
  | { reason: SkipReason; isDeviceData?: boolean };

/** `contentByteCount` is the number of bytes that were decompressed. */
export type ActivityResult = ActivityOutcome & { contentByteCount: number };

export function prepareActivity(
  file: ActivityFile,
  { metadata = {}, hrUploadAllowed }: Omit<ActivityTask, 'source'>
): ActivityOutcome {
  const classification = classifyActivity(
    file.tracks.map(track => ({
      ...track,
      exclusion: metadata.exclusion ?? track.exclusion,
    }))
  );
  if ('reason' in classification) {
    return { reason: classification.reason, isDeviceData: file.isDeviceData };
  }
  const recording = prepareRecording(
    {
      source: 'file',
      platform: metadata.stravaActivityId ? 'strava' : undefined,
      externalId: metadata.stravaActivityId,
      title: sanitizeTitle(metadata.title || file.title),
      segments: classification.segments,
    },
    { hrUploadAllowed }
  );
  return recording ? { recording } : { reason: 'too_short' };
}

export async function parseActivity(
  task: ActivityTask & { limits: SizeLimits }
): Promise<ActivityResult> {
  let contentByteCount: number | undefined;
  try {
    const content = readContent(task.source, task.limits);
    contentByteCount = content.length;
    return {
      ...prepareActivity(await readActivityFile(content), task),
      contentByteCount,
    };
  } catch (error) {
    if (!(error instanceof FileError)) {
      throw error;
    }
    // Decompression stops at the limit.
    contentByteCount ??= error.code === 'too_large' ? task.limits.xmlBytes : 0;
    return { reason: error.code, contentByteCount };
  }
}
