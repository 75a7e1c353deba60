// Searches every table of the test database, those of the job queue included.

import type { TestServer } from './testServer';

/** Returns the names of the tables in which a row contains `text`. */
export async function findTablesContaining(server: TestServer, text: string) {
  const pool = server.context.database.$client;
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, relname) as name from pg_stat_user_tables
  `);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `select from ${name} as entry where strpos(to_jsonb(entry)::text, $1) > 0`,
      [text]
    );
    if (rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
