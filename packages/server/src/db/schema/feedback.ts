// Problem reports and ideas that riders send from the app.

import { FEEDBACK_KINDS } from '@quadrello/shared';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { dateTime } from '../columns';
import { userIdColumn } from './users';

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: userIdColumn(),
    kind: text({ enum: FEEDBACK_KINDS }).notNull(),
    text: text().notNull(),
    log: text(),
    createdAt: dateTime().notNull().defaultNow(),
  },
  table => [index().on(table.userId)]
);
