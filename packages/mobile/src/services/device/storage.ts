// Interfaces for the three kinds of device storage.

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * UTF-8 files in the app's private directory. Paths are relative and use `/`.
 * Operations take effect in call order; writes create missing directories.
 */
export interface FileSystem {
  /** Resolves to null when the file does not exist; rejects on other errors. */
  readFile(path: string): Promise<string | null>;
  /** Never leaves a partly written file at `path`. */
  writeFile(path: string, text: string): Promise<void>;
  appendFile(path: string, text: string): Promise<void>;
  /** Removes a file or a directory tree. A missing `path` is not an error. */
  removePath(path: string): Promise<void>;
  /** Resolves to the entry names, or to [] when the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
}
