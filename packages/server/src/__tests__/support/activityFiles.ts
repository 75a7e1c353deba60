// Builds small GPX, TCX and FIT files for server and end-to-end tests.

import {
  offsetPosition,
  roundCoordinate,
  type Position,
  type TrackPoint,
  type TrackSegment,
} from '@quadrello/shared';
import {
  FitBaseType,
  FitEncoder,
  getFitSportId,
  getFitSubSportId,
  type FitEncoderField,
} from 'fit-file-parser';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>';
const FIRST_RIDE_START = { lat: 41.88, lon: -87.9 };
const FIRST_RIDE_START_MS = Date.UTC(2024, 4, 1, 8);
const MS_PER_DAY = 86_400_000;

/**
 * Returns a ten-minute ride, 3 km eastward. Each `rideIndex` is a day later and
 * 2 km further south, so that it claims tiles of its own.
 */
export function buildRideSegments(rideIndex = 0): TrackSegment[] {
  const points = Array.from({ length: 31 }, (_, pointIndex) => {
    const { lat, lon } = offsetPosition(
      FIRST_RIDE_START,
      pointIndex * 100,
      rideIndex * -2000
    );
    return {
      timeMs:
        FIRST_RIDE_START_MS + rideIndex * MS_PER_DAY + pointIndex * 20_000,
      lat: roundCoordinate(lat),
      lon: roundCoordinate(lon),
    };
  });
  return [points];
}

function buildTextElement(name: string, text: string | undefined): string {
  const escapedText = text?.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return text === undefined ? '' : `<${name}>${escapedText}</${name}>`;
}

/** Wraps `body`, which is XML, in a GPX 1.1 root element. */
export function buildGpxDocument(
  body: string,
  creator = 'Test'
): Buffer<ArrayBuffer> {
  return Buffer.from(`${XML_DECLARATION}
<gpx version="1.1" creator="${creator}" xmlns="http://www.topografix.com/GPX/1/1"
  xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
${body}
</gpx>
`);
}

function buildGpxPoint({ timeMs, lat, lon, hr }: TrackPoint): string {
  const extensions =
    hr === undefined
      ? ''
      : `<extensions><gpxtpx:TrackPointExtension><gpxtpx:hr>${hr}</gpxtpx:hr></gpxtpx:TrackPointExtension></extensions>`;
  return `<trkpt lat="${lat}" lon="${lon}"><time>${new Date(timeMs).toISOString()}</time>${extensions}</trkpt>\n`;
}

interface GpxTrackOptions {
  segments?: TrackSegment[];
  name?: string;
  type?: string;
}

export function buildGpxTrack({
  segments = buildRideSegments(),
  name,
  type,
}: GpxTrackOptions = {}): string {
  const segmentElements = segments.map(
    segment => `<trkseg>\n${segment.map(buildGpxPoint).join('')}</trkseg>`
  );
  return `<trk>${buildTextElement('name', name)}${buildTextElement('type', type)}${segmentElements.join('')}</trk>`;
}

export function buildGpx({
  creator,
  ...track
}: GpxTrackOptions & { creator?: string } = {}): Buffer<ArrayBuffer> {
  return buildGpxDocument(buildGpxTrack(track), creator);
}

interface RouteGpxOptions {
  positions?: Position[];
  name?: string;
  element?: 'trk' | 'rte';
}

/** Returns a line without times, as route planners write it. */
export function buildRouteGpx({
  positions = buildRideSegments()[0],
  name,
  element = 'trk',
}: RouteGpxOptions = {}): Buffer<ArrayBuffer> {
  const points = positions
    .map(({ lat, lon }) => `<${element}pt lat="${lat}" lon="${lon}"/>\n`)
    .join('');
  const line = element === 'trk' ? `<trkseg>${points}</trkseg>` : points;
  return buildGpxDocument(
    `<${element}>${buildTextElement('name', name)}${line}</${element}>`
  );
}

function buildTcxPoint({ timeMs, lat, lon, hr }: TrackPoint): string {
  return `<Trackpoint>
  <Time>${new Date(timeMs).toISOString()}</Time>
  <Position><LatitudeDegrees>${lat}</LatitudeDegrees><LongitudeDegrees>${lon}</LongitudeDegrees></Position>
  ${hr === undefined ? '' : `<HeartRateBpm><Value>${hr}</Value></HeartRateBpm>`}
</Trackpoint>`;
}

interface TcxOptions {
  segments?: TrackSegment[];
  creator?: string;
  isCourse?: boolean;
}

/** Writes one `Activity` or `Course` for each segment. */
export function buildTcx({
  segments = buildRideSegments(),
  creator = 'Test',
  isCourse = false,
}: TcxOptions = {}): Buffer<ArrayBuffer> {
  const elements = segments.map(segment => {
    const track = `<Track>${segment.map(buildTcxPoint).join('\n')}</Track>`;
    return isCourse
      ? `<Course>${track}</Course>`
      : `<Activity Sport="Biking"><Lap>${track}</Lap><Creator><Name>${creator}</Name></Creator></Activity>`;
  });
  const listName = isCourse ? 'Courses' : 'Activities';
  return Buffer.from(`${XML_DECLARATION}
<TrainingCenterDatabase xmlns="http://www.garmin.com/xmlschemas/TrainingCenterDatabase/v2">
<${listName}>${elements.join('')}</${listName}>
</TrainingCenterDatabase>
`);
}

// Message and field numbers of the FIT profile.
const FIT_FILE_ID = { message: 0, type: 0, manufacturer: 1 };
const FIT_SESSION = { message: 18, sport: 5, subSport: 6 };
const FIT_RECORD = { message: 20, lat: 0, lon: 1, heartRate: 3 };
const FIT_EVENT = { message: 21, event: 0, eventType: 1 };
const FIT_TIMESTAMP_FIELD = 253;
const FIT_FILE_TYPES = { activity: 4, course: 6, monitoring: 32 };
const FIT_MANUFACTURERS = { garmin: 1, zwift: 260 };
const FIT_TIMER = { event: 0, start: 0, stopAll: 4 };
const FIT_INVALID_BYTE = 0xff;
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

function buildEnumField(number: number, value: number | null): FitEncoderField {
  return {
    number,
    size: 1,
    baseType: FitBaseType.Enum,
    value: value ?? FIT_INVALID_BYTE,
  };
}

function buildTimeField(timeMs: number): FitEncoderField {
  const value = FitEncoder.toFitTimestamp(new Date(timeMs));
  return {
    number: FIT_TIMESTAMP_FIELD,
    size: 4,
    baseType: FitBaseType.Uint32,
    value,
  };
}

function buildCoordinateField(
  number: number,
  degrees: number
): FitEncoderField {
  const value = Math.round(degrees * SEMICIRCLES_PER_DEGREE);
  return { number, size: 4, baseType: FitBaseType.Sint32, value };
}

function writeTimerEvent(
  encoder: FitEncoder,
  eventType: number,
  timeMs: number
): void {
  encoder.writeMessage(FIT_EVENT.message, [
    buildTimeField(timeMs),
    buildEnumField(FIT_EVENT.event, FIT_TIMER.event),
    buildEnumField(FIT_EVENT.eventType, eventType),
  ]);
}

function writeFitSegment(
  encoder: FitEncoder,
  segment: TrackSegment,
  buildSensorFields: FitOptions['buildSensorFields']
): void {
  writeTimerEvent(encoder, FIT_TIMER.start, segment[0].timeMs);
  for (const { timeMs, lat, lon, hr = FIT_INVALID_BYTE } of segment) {
    encoder.writeMessage(FIT_RECORD.message, [
      buildTimeField(timeMs),
      buildCoordinateField(FIT_RECORD.lat, lat),
      buildCoordinateField(FIT_RECORD.lon, lon),
      {
        number: FIT_RECORD.heartRate,
        size: 1,
        baseType: FitBaseType.Uint8,
        value: hr,
      },
      ...(buildSensorFields?.(timeMs) ?? []),
    ]);
  }
  writeTimerEvent(
    encoder,
    FIT_TIMER.stopAll,
    segment[segment.length - 1].timeMs
  );
}

interface FitOptions {
  segments?: TrackSegment[];
  fileType?: keyof typeof FIT_FILE_TYPES;
  manufacturer?: keyof typeof FIT_MANUFACTURERS;
  /** A name of the FIT profile, such as `driving`. */
  sport?: string;
  /** A name of the FIT profile, such as `virtual_activity`; one session each. */
  subSport?: string | string[];
  /** Returns further fields of the record at `timeMs`. */
  buildSensorFields?: (timeMs: number) => FitEncoderField[];
}

/** Stops the timer after each segment. */
export function buildFit({
  segments = buildRideSegments(),
  fileType = 'activity',
  manufacturer = 'garmin',
  sport = 'cycling',
  subSport = 'generic',
  buildSensorFields,
}: FitOptions = {}): Buffer<ArrayBuffer> {
  const encoder = new FitEncoder();
  encoder.writeMessage(FIT_FILE_ID.message, [
    buildEnumField(FIT_FILE_ID.type, FIT_FILE_TYPES[fileType]),
    {
      number: FIT_FILE_ID.manufacturer,
      size: 2,
      baseType: FitBaseType.Uint16,
      value: FIT_MANUFACTURERS[manufacturer],
    },
  ]);
  for (const segment of segments) {
    writeFitSegment(encoder, segment, buildSensorFields);
  }
  for (const subSportName of [subSport].flat()) {
    encoder.writeMessage(FIT_SESSION.message, [
      buildEnumField(FIT_SESSION.sport, getFitSportId(sport)),
      buildEnumField(FIT_SESSION.subSport, getFitSubSportId(subSportName)),
    ]);
  }
  return Buffer.from(encoder.close());
}
