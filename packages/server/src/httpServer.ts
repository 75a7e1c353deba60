// Listens for HTTP requests, and stops without cutting off short ones.

import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Config } from './config/config';

export interface HttpServer {
  port: number;
  stop(): Promise<void>;
}

const HEADERS_TIMEOUT_MS = 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
// Longer than the 60 s for which common proxies reuse a connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const SHUTDOWN_POLL_INTERVAL_MS = 100;

export async function startHttpServer(
  listener: RequestListener,
  { host, port }: Pick<Config, 'host' | 'port'>
): Promise<HttpServer> {
  const server = createServer(
    {
      // An archive upload can take hours, so only inactivity ends a request.
      requestTimeout: 0,
      headersTimeout: HEADERS_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    listener
  );
  server.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  await once(server.listen(port, host), 'listening');

  async function stop(): Promise<void> {
    // close() ends only the connections that are idle at the time of the call.
    const idleInterval = setInterval(
      () => server.closeIdleConnections(),
      SHUTDOWN_POLL_INTERVAL_MS
    );
    const shutdownTimeout = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS
    );
    await once(server.close(), 'close');
    clearInterval(idleInterval);
    clearTimeout(shutdownTimeout);
  }

  return { port: (server.address() as AddressInfo).port, stop };
}
