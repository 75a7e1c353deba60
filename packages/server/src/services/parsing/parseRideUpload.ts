// The work of a parser thread on the body of POST /rides: from its bytes to a
// recording. An invalid body costs no more memory than a valid one.

import {
  apiPointSchema,
  countPoints,
  decodeApiPoint,
  MAX_RIDE_POINT_COUNT,
  rideUploadSchema,
  type TrackSegment,
} from '@quadrello/shared';
import { z } from 'zod';
import { ApiError, ValidationError } from '../../errors';
import {
  prepareRecording,
  type PreparedRecording,
} from '../rides/prepareRecording';
import { checkPointCount, TrackLimitError } from '../rides/trackLimits';

export interface RideUploadTask {
  bytes: Uint8Array;
  hrUploadAllowed: boolean;
}

export interface ParsedRideUpload {
  id: string;
  /** Null when the track is too short for a ride. */
  recording: PreparedRecording | null;
}

/** The error is a plain object, because its class would not reach the main thread. */
export type RideUploadOutcome =
  ParsedRideUpload | { error: Pick<ApiError, 'status' | 'code' | 'message'> };

// A point needs a brace, five commas and at most one bracket.
const MAX_DELIMITER_COUNT = 8 * MAX_RIDE_POINT_COUNT;

const listSchema = z.array(z.unknown());
const envelopeSchema = rideUploadSchema.extend({ segments: listSchema });

/** JSON.parse would turn 64 MB of empty objects into gigabytes. */
function checkDelimiterCount(body: Buffer): void {
  let delimiterCount = 0;
  for (const delimiter of Buffer.from(',[{')) {
    let offset = body.indexOf(delimiter);
    while (offset !== -1) {
      delimiterCount++;
      if (delimiterCount > MAX_DELIMITER_COUNT) {
        throw new TrackLimitError(`${MAX_RIDE_POINT_COUNT} points`);
      }
      offset = body.indexOf(delimiter, offset + 1);
    }
  }
}

function parseJsonBody({ buffer, byteOffset, length }: Uint8Array): unknown {
  const body = Buffer.from(buffer, byteOffset, length);
  checkDelimiterCount(body);
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    throw new ApiError(400, 'malformed_request', 'body must be JSON in UTF-8');
  }
}

function parseField<Field>(
  schema: z.ZodType<Field>,
  value: unknown,
  path: PropertyKey[]
): Field {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new ValidationError(result.error, path);
  }
  return result.data;
}

/** Stops at the first invalid point, where zod would report every one of them. */
function parseSegments(segments: unknown[]): TrackSegment[] {
  const pointLists = segments.map((segment, segmentIndex) =>
    parseField(listSchema, segment, ['segments', segmentIndex])
  );
  checkPointCount(countPoints(pointLists));
  return pointLists.map((points, segmentIndex) =>
    points.map((point, pointIndex) =>
      decodeApiPoint(
        parseField(apiPointSchema, point, [
          'segments',
          segmentIndex,
          pointIndex,
        ])
      )
    )
  );
}

export function parseRideUpload(task: RideUploadTask): RideUploadOutcome {
  try {
    const envelope = parseField(envelopeSchema, parseJsonBody(task.bytes), []);
    const segments = parseSegments(envelope.segments);
    const recording = prepareRecording({ ...envelope, segments }, task);
    return { id: envelope.id, recording };
  } catch (error) {
    if (error instanceof TrackLimitError) {
      return {
        error: { status: 413, code: error.code, message: error.message },
      };
    }
    if (error instanceof ApiError) {
      const { status, code, message } = error;
      return { error: { status, code, message } };
    }
    throw error;
  }
}
