// Reads the body of POST /rides, the only large JSON body, so that an invalid
// one costs no more memory than a valid one.

import {
  apiPointSchema,
  countPoints,
  MAX_RIDE_JSON_BYTES,
  MAX_RIDE_POINT_COUNT,
  rideUploadSchema,
  type RideUpload,
} from '@quadrello/shared';
import express from 'express';
import { z } from 'zod';
import { ApiError } from '../../errors';

// A point needs a brace, five commas and at most one bracket.
const MAX_DELIMITER_COUNT = 8 * MAX_RIDE_POINT_COUNT;

const listSchema = z.array(z.unknown());
const envelopeSchema = rideUploadSchema.extend({ segments: listSchema });

function createPointLimitError(): ApiError {
  return new ApiError(
    413,
    'too_large',
    `segments must contain at most ${MAX_RIDE_POINT_COUNT} points`
  );
}

/** Express also decodes UTF-7, in which checkDelimiterCount finds nothing. */
function checkCharset(charset: string): void {
  if (charset !== 'utf-8') {
    throw new ApiError(400, 'malformed_request', 'charset must be utf-8');
  }
}

/** JSON.parse would turn 64 MB of empty objects into gigabytes. */
function checkDelimiterCount(body: Buffer): void {
  let delimiterCount = 0;
  for (const delimiter of Buffer.from(',[{')) {
    let offset = body.indexOf(delimiter);
    while (offset !== -1) {
      delimiterCount++;
      if (delimiterCount > MAX_DELIMITER_COUNT) {
        throw createPointLimitError();
      }
      offset = body.indexOf(delimiter, offset + 1);
    }
  }
}

export const readRideJson = express.json({
  limit: MAX_RIDE_JSON_BYTES,
  verify: (_request, _response, body, charset) => {
    checkCharset(charset);
    checkDelimiterCount(body);
  },
});

function parseSegmentItem<Item>(
  schema: z.ZodType<Item>,
  value: unknown,
  indices: number[]
): Item {
  const result = schema.safeParse(value);
  if (!result.success) {
    result.error.issues[0].path.unshift('segments', ...indices);
    throw result.error;
  }
  return result.data;
}

/** Stops at the first invalid point, where zod would report every one of them. */
export function parseRideUpload(body: unknown): RideUpload {
  const envelope = envelopeSchema.parse(body);
  const pointLists = envelope.segments.map((segment, segmentIndex) =>
    parseSegmentItem(listSchema, segment, [segmentIndex])
  );
  if (countPoints(pointLists) > MAX_RIDE_POINT_COUNT) {
    throw createPointLimitError();
  }
  const segments = pointLists.map((points, segmentIndex) =>
    points.map((point, pointIndex) =>
      parseSegmentItem(apiPointSchema, point, [segmentIndex, pointIndex])
    )
  );
  return { ...envelope, segments };
}
