// What the GPX, FIT and TCX readers return, and the errors that they throw.

import type { SkipReason, TrackSegment } from '@quadrello/shared';
import type { ActivityFormat } from './fileNames';

export type TrackExclusion = Extract<
  SkipReason,
  'planned_route' | 'virtual' | 'motorized'
>;

export interface FileTrack {
  /** Unfiltered points. A missing time or coordinate is NaN. */
  segments: TrackSegment[];
  /** Set when the file declares a kind of track that claims no tiles. */
  exclusion: TrackExclusion | null;
}

export interface ActivityFile {
  format: ActivityFormat;
  title: string;
  tracks: FileTrack[];
  /** True for FIT files of settings, sleep, step counts and the like. */
  isDeviceData: boolean;
}

export type FileErrorCode = Extract<
  SkipReason,
  'too_large' | 'unsupported' | 'corrupt'
>;

/** A fault of the input, which no retry can change. */
export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    message: string,
    options?: ErrorOptions
  ) {
    super(message, options);
  }
}
