// HTTP plumbing that both platform stand-ins use.

import { once } from 'node:events';
import { createServer } from 'node:http';
import express, {
  type RequestHandler,
  type Response,
  type Router,
} from 'express';
import { stringify } from 'lossless-json';
import { listenOnLoopback, LOOPBACK_HOST } from '../stack/loopback';
import type { Account } from './account';
import type { AccountRegistry } from './accountRegistry';

export interface PlatformStandIn {
  url: string;
  getAccount(name: string): Account;
  close(): Promise<void>;
}

export type AuthenticatedResponse = Response<unknown, { account: Account }>;

/** Writes each bigint as a JSON number, as the platforms write their ids. */
export function sendJson(response: Response, body: unknown): void {
  response.type('json').send(stringify(body));
}

export function getPage<Item>(
  items: Item[],
  pageNumber: number,
  pageSize: number
): Item[] {
  return items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
}

/** Sets `response.locals.account` and appends to its request log. */
export function requireAccessToken(
  registry: AccountRegistry,
  unauthorizedBody: object
): RequestHandler {
  return (request, response, next) => {
    const account = registry.findByAuthorizationHeader(
      request.get('Authorization')
    );
    if (!account) {
      response.status(401).json(unauthorizedBody);
      return;
    }
    const { url } = request;
    response.on('finish', () =>
      account.requests.push({ url, status: response.statusCode })
    );
    response.locals.account = account;
    next();
  };
}

export const sendFixedResponse: RequestHandler = (request, response, next) => {
  const account: Account = response.locals.account;
  for (const [
    pathPart,
    { status, headers = {}, body },
  ] of account.fixedResponses) {
    if (request.path.includes(pathPart)) {
      response.status(status).set(headers).send(body);
      return;
    }
  }
  next();
};

export async function startStandIn(
  registry: AccountRegistry,
  router: Router,
  port = 0
): Promise<PlatformStandIn> {
  const server = createServer(express().use(router));
  const boundPort = await listenOnLoopback(server, port);
  return {
    url: `http://${LOOPBACK_HOST}:${boundPort}`,
    getAccount: name => registry.getAccount(name),
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
