// One page of a user's rides, newest first. Keyset paging makes every page
// equally cheap, and no track is read.

import {
  createLocalDateFormatter,
  idSchema,
  type MonthlyTotal,
  type RideListQuery,
  type RidePage,
} from '@quadrello/shared';
import { and, between, desc, eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Queryable } from '../../db/client';
import { rides, type RideRow } from '../../db/schema/rides';
import { ApiError } from '../../errors';
import { addMilliseconds, MS_PER_DAY } from '../durations';
import { serializeRide } from './rideQueries';

const MAX_MONTH_LENGTH_MS = 32 * MS_PER_DAY;

const cursorFieldsSchema = z.tuple([z.iso.datetime(), idSchema]);

function encodeCursor({ startedAt, id }: RideRow): string {
  return Buffer.from(`${startedAt.toISOString()} ${id}`).toString('base64url');
}

function isOlderThanCursor(cursor: string): SQL {
  const { data: fields } = cursorFieldsSchema.safeParse(
    Buffer.from(cursor, 'base64url').toString().split(' ')
  );
  if (!fields) {
    throw new ApiError(
      422,
      'invalid_request',
      'cursor must be the nextCursor of a previous page'
    );
  }
  const [startedAt, id] = fields;
  return sql`(${rides.startedAt}, ${rides.id}) < (${new Date(startedAt)}, ${id})`;
}

/** Sums all rides that satisfy `filter` in the months that `pageRows` touch. */
async function getMonthlyTotals(
  queryable: Queryable,
  filter: SQL | undefined,
  pageRows: RideRow[],
  timeZone: string
): Promise<MonthlyTotal[]> {
  if (pageRows.length === 0) {
    return [];
  }
  const { startedAt, distanceM, newTileCount } = rides;
  const isNearPage = between(
    startedAt,
    addMilliseconds(
      pageRows[pageRows.length - 1].startedAt,
      -MAX_MONTH_LENGTH_MS
    ),
    addMilliseconds(pageRows[0].startedAt, MAX_MONTH_LENGTH_MS)
  );
  const nearbyRows = await queryable
    .select({ startedAt, distanceM, newTileCount })
    .from(rides)
    .where(and(filter, isNearPage));

  const formatLocalDate = createLocalDateFormatter(timeZone);
  const getMonth = (row: Pick<RideRow, 'startedAt'>): string =>
    formatLocalDate(row.startedAt.getTime()).slice(0, 'YYYY-MM'.length);
  const totals = new Map<string, MonthlyTotal>();
  for (const month of pageRows.map(getMonth)) {
    totals.set(month, { month, rideCount: 0, distanceM: 0, newTileCount: 0 });
  }
  for (const row of nearbyRows) {
    const total = totals.get(getMonth(row));
    if (total) {
      total.rideCount += 1;
      total.distanceM += row.distanceM;
      total.newTileCount += row.newTileCount;
    }
  }
  return [...totals.values()];
}

export async function listRides(
  queryable: Queryable,
  userId: string,
  { source, cursor, limit, timeZone }: RideListQuery
): Promise<RidePage> {
  const filter = and(
    eq(rides.userId, userId),
    source && eq(rides.source, source)
  );
  // The extra row tells whether another page follows.
  const rows = await queryable
    .select()
    .from(rides)
    .where(and(filter, cursor ? isOlderThanCursor(cursor) : undefined))
    .orderBy(desc(rides.startedAt), desc(rides.id))
    .limit(limit + 1);
  const pageRows = rows.slice(0, limit);
  return {
    rides: pageRows.map(serializeRide),
    monthlyTotals: await getMonthlyTotals(
      queryable,
      filter,
      pageRows,
      timeZone
    ),
    nextCursor: rows.length > limit ? encodeCursor(rows[limit - 1]) : null,
  };
}
