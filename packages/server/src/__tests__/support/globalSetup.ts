// Ends the test run with one message when PostgreSQL is unreachable.

import { checkDatabaseConnection } from '../../../../../dev/database';

export async function setup() {
  await checkDatabaseConnection().catch(error => {
    console.error(error.message);
    process.exit(1);
  });
}
