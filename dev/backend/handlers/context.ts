// What a request handler of the in-memory backend receives.

import type { Account } from '../account';
import type { Database } from '../database';

export interface PublicContext {
  database: Database;
  request: Request;
}

export interface SessionContext extends PublicContext {
  account: Account;
  sessionToken: string;
  /** The value of the route's `:id` segment; empty when it has none. */
  resourceId: string;
  query: Record<string, string>;
}

/** Handlers by route, such as `DELETE /rides/:id`. */
export type Handlers<Context> = Record<
  string,
  (context: Context) => Response | Promise<Response>
>;
