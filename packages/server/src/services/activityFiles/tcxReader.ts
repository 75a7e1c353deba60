// Reads the activities and courses of a TCX file. Each is one segment.

import type { TrackPoint } from '@quadrello/shared';
import { checkPointCount } from '../rides/trackLimits';
import type { ActivityFile } from './activityFile';
import { classifyActivityType, classifyCreator } from './activityTypes';
import { normalizeHeartRate, parseDecimal, parseTimeMs } from './pointFields';
import type { ElementReader, XmlAttributes } from './xmlReader';

function setPointField(
  point: TrackPoint,
  name: string,
  parentName: string | undefined,
  text: string
): void {
  if (name === 'Time') {
    point.timeMs = parseTimeMs(text);
  } else if (name === 'LatitudeDegrees') {
    point.lat = parseDecimal(text);
  } else if (name === 'LongitudeDegrees') {
    point.lon = parseDecimal(text);
  } else if (name === 'Value' && parentName === 'HeartRateBpm') {
    point.hr = normalizeHeartRate(parseDecimal(text));
  }
}

export class TcxReader implements ElementReader {
  readonly file: ActivityFile = {
    format: 'tcx',
    title: '',
    tracks: [],
    isDeviceData: false,
  };
  private openPoint: TrackPoint | null = null;
  private pointCount = 0;

  openElement(name: string, attributes: XmlAttributes): void {
    if (name === 'Trackpoint') {
      this.startPoint();
    } else if (name === 'Activity') {
      const exclusion = classifyActivityType(attributes.Sport ?? '');
      this.file.tracks.push({ segments: [[]], exclusion });
    } else if (name === 'Course') {
      this.file.tracks.push({ segments: [[]], exclusion: 'planned_route' });
    }
  }

  closeElement(
    name: string,
    parentName: string | undefined,
    text: string
  ): void {
    if (name === 'Trackpoint') {
      this.openPoint = null;
    } else if (this.openPoint) {
      setPointField(this.openPoint, name, parentName, text);
    } else if (name === 'Name' && parentName === 'Creator') {
      this.setCreator(text);
    }
  }

  private startPoint(): void {
    checkPointCount(++this.pointCount);
    this.openPoint = {
      timeMs: NaN,
      lat: NaN,
      lon: NaN,
      accuracyM: undefined,
      hr: undefined,
    };
    this.file.tracks.at(-1)?.segments[0].push(this.openPoint);
  }

  private setCreator(creator: string): void {
    const track = this.file.tracks.at(-1);
    if (track) {
      track.exclusion ??= classifyCreator(creator);
    }
  }
}
