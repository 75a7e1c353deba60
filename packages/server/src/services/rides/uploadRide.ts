// Stores the recording that a phone or watch uploads. It is idempotent by id.

import {
  MIN_RIDE_DISTANCE_M,
  MIN_RIDE_DURATION_S,
  type Ride,
} from '@quadrello/shared';
import { and, eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import { runTransaction, type Transaction } from '../../db/client';
import { isUniqueViolation } from '../../db/errors';
import { recordings, tombstones } from '../../db/schema/rides';
import type { UserRow } from '../../db/schema/users';
import { ApiError } from '../../errors';
import { lockUser } from '../account/users';
import type { ParsedRideUpload } from '../parsing/parseRideUpload';
import { getRide } from './rideQueries';
import { storeRecordings } from './storeRecordings';

interface UploadResult {
  ride: Ride;
  /** False when the id was already stored. */
  isCreated: boolean;
}

function createConflictError(id: string): ApiError {
  return new ApiError(409, 'ride_id_conflict', `id ${id} is already in use`);
}

function createDeletedError(id: string): ApiError {
  return new ApiError(410, 'ride_deleted', `ride ${id} has been deleted`);
}

/** Throws for an id that has been deleted or belongs to another user. */
async function isAlreadyStored(
  transaction: Transaction,
  userId: string,
  id: string
): Promise<boolean> {
  const tombstoneCount = await transaction.$count(
    tombstones,
    and(eq(tombstones.userId, userId), eq(tombstones.recordingId, id))
  );
  if (tombstoneCount > 0) {
    throw createDeletedError(id);
  }
  const [recording] = await transaction
    .select({ userId: recordings.userId })
    .from(recordings)
    .where(eq(recordings.id, id));
  if (recording && recording.userId !== userId) {
    throw createConflictError(id);
  }
  return recording !== undefined;
}

async function storeUpload(
  transaction: Transaction,
  userId: string,
  { id, recording }: ParsedRideUpload
): Promise<void> {
  if (!recording) {
    throw new ApiError(
      422,
      'too_short',
      `segments must cover at least ${MIN_RIDE_DISTANCE_M} m and ${MIN_RIDE_DURATION_S} s`
    );
  }
  const { outcomes } = await storeRecordings(transaction, userId, [recording]);
  if (outcomes[0] === 'deleted') {
    throw createDeletedError(id);
  }
}

async function parseUpload(
  { parserPool }: AppContext,
  { hrUploadAllowed }: UserRow,
  bytes: Uint8Array
): Promise<ParsedRideUpload> {
  const outcome = await parserPool.parseRideUpload({ bytes, hrUploadAllowed });
  if ('error' in outcome) {
    const { status, code, message } = outcome.error;
    throw new ApiError(status, code, message);
  }
  return outcome;
}

/** Parses `body` before the transaction, so that it holds no connection meanwhile. */
export async function uploadRide(
  context: AppContext,
  sessionUser: UserRow,
  body: Uint8Array
): Promise<UploadResult> {
  const userId = sessionUser.id;
  let upload = await parseUpload(context, sessionUser, body);
  try {
    return await runTransaction(context.database, async transaction => {
      const user = await lockUser(transaction, userId);
      if (user.hrUploadAllowed !== sessionUser.hrUploadAllowed) {
        upload = await parseUpload(context, user, body);
      }
      const isStored = await isAlreadyStored(transaction, userId, upload.id);
      if (!isStored) {
        await storeUpload(transaction, userId, upload);
      }
      const ride = await getRide(transaction, userId, upload.id);
      return { ride, isCreated: !isStored };
    });
  } catch (error) {
    // Another user has stored the same id since isAlreadyStored ran.
    throw isUniqueViolation(error) ? createConflictError(upload.id) : error;
  }
}
