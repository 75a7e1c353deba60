// Token and key-value storage over maps that outlive an app process.

import type {
  KeyValueStorage,
  TokenStorage,
} from '@quadrello/mobile/src/services/device';

const SESSION_TOKEN_KEY = 'sessionToken';

export interface StorageContents {
  secrets: Map<string, string>;
  items: Map<string, string>;
  /** File text by path. */
  files: Map<string, string>;
}

/** Returns empty contents, or an independent copy of `source`. */
export function createStorageContents(
  source?: StorageContents
): StorageContents {
  return {
    secrets: new Map(source?.secrets),
    items: new Map(source?.items),
    files: new Map(source?.files),
  };
}

export class FakeTokenStorage implements TokenStorage {
  constructor(private readonly secrets: Map<string, string>) {}

  async getToken(): Promise<string | null> {
    return this.secrets.get(SESSION_TOKEN_KEY) ?? null;
  }

  async setToken(token: string): Promise<void> {
    this.secrets.set(SESSION_TOKEN_KEY, token);
  }

  async clearToken(): Promise<void> {
    this.secrets.delete(SESSION_TOKEN_KEY);
  }
}

export class FakeKeyValueStorage implements KeyValueStorage {
  constructor(private readonly items: Map<string, string>) {}

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}
