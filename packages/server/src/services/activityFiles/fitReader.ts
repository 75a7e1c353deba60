// Turns decoded FIT messages into tracks. A timer stop ends a segment.

import type { TrackPoint, TrackSegment } from '@quadrello/shared';
import type { ParsedFit } from 'fit-file-parser';
import { checkPointCount } from '../rides/trackLimits';
import {
  FileError,
  type ActivityFile,
  type FileTrack,
  type TrackExclusion,
} from './activityFile';
import { classifyActivityType, classifyCreator } from './activityTypes';
import { decodeFitFiles } from './fitDecoder';
import {
  normalizeAccuracyM,
  normalizeHeartRate,
  normalizeTimeMs,
} from './pointFields';

function getFileType(fit: ParsedFit): string | number {
  return fit.file_ids?.at(0)?.type ?? 'activity';
}

function isActivityOrCourse(fit: ParsedFit): boolean {
  return getFileType(fit) === 'activity' || getFileType(fit) === 'course';
}

/** A multisport activity counts when any of its sports does. */
function classifySports(fit: ParsedFit): TrackExclusion | null {
  // Sessions are written last, so an unfinalized file has only `sports`.
  const sports = fit.sessions?.length ? fit.sessions : (fit.sports ?? []);
  const exclusions = sports
    .filter(({ sport }) => sport !== 'transition')
    .map(
      ({ sport, sub_sport: subSport }) =>
        classifyActivityType(String(subSport)) ??
        classifyActivityType(String(sport))
    );
  return exclusions.includes(null) ? null : (exclusions.at(0) ?? null);
}

function getExclusion(fit: ParsedFit): TrackExclusion | null {
  if (getFileType(fit) === 'course') {
    return 'planned_route';
  }
  const manufacturer = String(fit.file_ids?.at(0)?.manufacturer);
  return classifyCreator(manufacturer) ?? classifySports(fit);
}

function getPoints({ records = [] }: ParsedFit): TrackPoint[] {
  return records.map(record => ({
    timeMs: normalizeTimeMs(Number(record.timestamp)),
    lat: Number(record.position_lat),
    lon: Number(record.position_long),
    accuracyM: normalizeAccuracyM(Number(record.gps_accuracy)),
    hr: normalizeHeartRate(Number(record.heart_rate)),
  }));
}

/** Some devices omit a stop event, so a start implies a stop just before it. */
function getTimerStopTimesMs({ events = [] }: ParsedFit): number[] {
  return events
    .filter(({ event }) => event === 'timer')
    .flatMap(({ event_type: eventType, timestamp }) => {
      if (eventType === 'start') {
        return [Number(timestamp) - 1];
      }
      return String(eventType).startsWith('stop') ? [Number(timestamp)] : [];
    })
    .filter(Number.isFinite)
    .sort((first, second) => first - second);
}

function splitAtStops(
  points: TrackPoint[],
  stopTimesMs: number[]
): TrackSegment[] {
  const segments: TrackSegment[] = [[]];
  let stopIndex = 0;
  for (const point of points) {
    while (
      stopIndex < stopTimesMs.length &&
      stopTimesMs[stopIndex] < point.timeMs
    ) {
      stopIndex++;
      segments.push([]);
    }
    segments[stopIndex].push(point);
  }
  return segments;
}

function getTrack(fit: ParsedFit): FileTrack {
  return {
    segments: splitAtStops(getPoints(fit), getTimerStopTimesMs(fit)),
    exclusion: getExclusion(fit),
  };
}

export async function readFitFile(
  content: Buffer<ArrayBuffer>
): Promise<ActivityFile> {
  const fits = await decodeFitFiles(content);
  const recordCount = fits.reduce(
    (count, { records = [] }) => count + records.length,
    0
  );
  checkPointCount(recordCount);
  if (recordCount === 0 && !fits[0].file_ids?.length) {
    throw new FileError('corrupt', 'FIT file has no file_id and no record');
  }
  const tracks = fits.filter(isActivityOrCourse).map(getTrack);
  return {
    format: 'fit',
    title: '',
    tracks,
    isDeviceData: tracks.length === 0,
  };
}
