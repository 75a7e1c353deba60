// Reads the tracks (`trk`) and routes (`rte`) of GPX 1.0 and 1.1.

import type { TrackPoint } from '@quadrello/shared';
import { checkPointCount } from '../rides/trackLimits';
import type { ActivityFile, TrackExclusion } from './activityFile';
import { classifyActivityType, classifyCreator } from './activityTypes';
import {
  normalizeAccuracyM,
  normalizeHeartRate,
  parseDecimal,
  parseTimeMs,
} from './pointFields';
import type { ElementReader, XmlAttributes } from './xmlReader';

// Older Strava files give the activity type as a number.
const STRAVA_VIRTUAL_RIDE_TYPE = '17';

function setPointField(
  point: TrackPoint,
  name: string,
  parentName: string | undefined,
  text: string
): void {
  switch (name) {
    case 'time':
      // Route planners put estimated times in `extensions/time`.
      if (parentName === 'trkpt') {
        point.timeMs = parseTimeMs(text);
      }
      break;
    case 'hr':
    case 'heartrate':
      point.hr = normalizeHeartRate(parseDecimal(text));
      break;
    case 'hAcc':
    case 'accuracy':
    case 'accuracy_horizontal':
      point.accuracyM = normalizeAccuracyM(parseDecimal(text));
      break;
  }
}

export class GpxReader implements ElementReader {
  readonly file: ActivityFile = {
    format: 'gpx',
    title: '',
    tracks: [],
    isDeviceData: false,
  };
  private creator = '';
  private hasTrackTitle = false;
  private openPoint: TrackPoint | null = null;
  private pointCount = 0;

  openElement(name: string, attributes: XmlAttributes): void {
    switch (name) {
      case 'trkpt':
      case 'rtept':
      case 'rpt': // Garmin BaseCamp: the road between two `rtept`.
        this.startPoint(attributes);
        break;
      case 'trkseg':
        this.file.tracks.at(-1)?.segments.push([]);
        break;
      case 'trk':
        this.startTrack(classifyCreator(this.creator));
        break;
      case 'rte':
        this.startTrack('planned_route');
        break;
      case 'gpx':
        this.creator = attributes.creator ?? '';
        break;
    }
  }

  closeElement(
    name: string,
    parentName: string | undefined,
    text: string
  ): void {
    if (name === 'trkpt' || name === 'rtept') {
      this.openPoint = null;
    } else if (this.openPoint) {
      setPointField(this.openPoint, name, parentName, text);
    } else if (name === 'name') {
      this.setTitle(parentName, text);
    } else if (name === 'type' && parentName === 'trk') {
      this.setTrackType(text);
    }
  }

  private startTrack(exclusion: TrackExclusion | null): void {
    this.file.tracks.push({ segments: [[]], exclusion });
  }

  private startPoint({ lat, lon }: XmlAttributes): void {
    checkPointCount(++this.pointCount);
    this.openPoint = {
      timeMs: NaN,
      lat: parseDecimal(lat),
      lon: parseDecimal(lon),
      accuracyM: undefined,
      hr: undefined,
    };
    this.file.tracks.at(-1)?.segments.at(-1)?.push(this.openPoint);
  }

  /** The first named track or route takes precedence over the document's name. */
  private setTitle(parentName: string | undefined, title: string): void {
    const isTrackTitle = parentName === 'trk' || parentName === 'rte';
    const isDocumentTitle = parentName === 'metadata' || parentName === 'gpx';
    if (title && !this.hasTrackTitle && (isTrackTitle || isDocumentTitle)) {
      this.file.title = title;
      this.hasTrackTitle = isTrackTitle;
    }
  }

  private setTrackType(type: string): void {
    const track = this.file.tracks.at(-1);
    const isStravaVirtualRide =
      type === STRAVA_VIRTUAL_RIDE_TYPE && /strava/i.test(this.creator);
    if (track) {
      track.exclusion ??= isStravaVirtualRide
        ? 'virtual'
        : classifyActivityType(type);
    }
  }
}
