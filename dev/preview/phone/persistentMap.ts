// A string map that is loaded from IndexedDB and written back in the background.

import { createStore, del, entries, set, type UseStore } from 'idb-keyval';

export class PersistentMap extends Map<string, string> {
  private readonly queuedKeys = new Set<string>();
  private lastWrite = Promise.resolve();

  private constructor(
    private readonly store: UseStore,
    storedEntries: [string, string][]
  ) {
    super();
    for (const [key, value] of storedEntries) {
      super.set(key, value);
    }
  }

  static async load(name: string): Promise<PersistentMap> {
    const store = createStore(`quadrello-preview-${name}`, 'entries');
    return new PersistentMap(store, await entries<string, string>(store));
  }

  override set(key: string, value: string): this {
    if (value !== this.get(key)) {
      this.enqueueWrite(key);
    }
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.enqueueWrite(key);
    return super.delete(key);
  }

  override clear(): void {
    for (const key of this.keys()) {
      this.delete(key);
    }
  }

  waitForWrites(): Promise<void> {
    return this.lastWrite;
  }

  /** Changes to a queued key share one write, which takes the newest value. */
  private enqueueWrite(key: string): void {
    if (this.queuedKeys.has(key)) {
      return;
    }
    this.queuedKeys.add(key);
    this.lastWrite = this.lastWrite
      .then(() => {
        this.queuedKeys.delete(key);
        const value = this.get(key);
        return value === undefined
          ? del(key, this.store)
          : set(key, value, this.store);
      })
      .catch(reportError);
  }
}
