// Binds servers to the loopback interface, because the stack has test logins.

import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export class PortInUseError extends Error {
  constructor(port: number) {
    super(`Port ${port} is in use. Set PORT to a free port.`);
  }
}

/** Resolves to the bound port; `port` 0 selects a free one. */
export async function listenOnLoopback(
  server: Server,
  port: number
): Promise<number> {
  try {
    await once(server.listen(port, LOOPBACK_HOST), 'listening');
  } catch (error) {
    const isInUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
    throw isInUse ? new PortInUseError(port) : error;
  }
  return (server.address() as AddressInfo).port;
}
