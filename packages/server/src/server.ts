// Production entry: reads the environment, starts the server, and stops it
// gracefully on SIGINT or SIGTERM.

import dotenv from 'dotenv';
import { parseConfig, type Config } from './config/config';
import { startServer } from './startServer';

function readConfigOrExit(): Config {
  dotenv.config({ quiet: true });
  try {
    return parseConfig(process.env);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exit(1);
  }
}

const server = await startServer(readConfigOrExit());

// Node's own report would print the error's properties, such as query parameters.
process.on('uncaughtException', error => {
  server.context.logger.fatal({ err: error }, 'uncaught exception');
  process.exit(1);
});

// The listeners stay, because npm forwards a signal that has already arrived.
await new Promise(resolve => {
  process.on('SIGINT', resolve).on('SIGTERM', resolve);
});
await server.stop();
