// Tests the migrations.

import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';
import { expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../../../../dev/database';
import { createLogger } from '../../logger';
import { MIGRATIONS_DIRECTORY } from '../../paths';
import { createDatabase } from '../client';
import { applyMigrations } from '../migrate';
import { users } from '../schema/users';

async function readLatestSnapshot() {
  const directory = path.join(MIGRATIONS_DIRECTORY, 'meta');
  const fileNames = await readdir(directory);
  const fileName = fileNames.sort().findLast(name => name.includes('snapshot'));
  return JSON.parse(await readFile(path.join(directory, fileName), 'utf8'));
}

it('migrates an empty database when several processes start together', async () => {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = createDatabase(
    temporaryDatabase.url,
    createLogger('silent')
  );
  onTestFinished(async () => {
    await database.$client.end();
    await temporaryDatabase.drop();
  });

  await Promise.all([1, 2, 3].map(() => applyMigrations(database)));

  expect(await database.$count(users)).toBe(0);
});

it('has a migration for every change of the schema', async () => {
  const modules = import.meta.glob('../schema/*.ts', { eager: true });
  const tables = Object.assign({}, ...Object.values(modules));

  const missingStatements = await generateMigration(
    await readLatestSnapshot(),
    generateDrizzleJson(tables, undefined, undefined, 'snake_case')
  );

  expect(missingStatements).toEqual([]);
});
