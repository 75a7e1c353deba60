// A file system over a map of paths to text, with injectable failures.

import type { FileSystem } from '@quadrello/mobile/src/services/device';

type FileOperation = keyof FileSystem;

export class FakeFileSystem implements FileSystem {
  /** An operation for which this returns true rejects and changes nothing. */
  shouldFail: (operation: FileOperation, path: string) => boolean = () => false;

  constructor(private readonly files: Map<string, string>) {}

  async readFile(path: string): Promise<string | null> {
    this.throwInjectedFailure('readFile', path);
    return this.files.get(path) ?? null;
  }

  async writeFile(path: string, text: string): Promise<void> {
    this.throwInjectedFailure('writeFile', path);
    this.files.set(path, text);
  }

  async appendFile(path: string, text: string): Promise<void> {
    this.throwInjectedFailure('appendFile', path);
    this.files.set(path, (this.files.get(path) ?? '') + text);
  }

  async removePath(path: string): Promise<void> {
    this.throwInjectedFailure('removePath', path);
    for (const filePath of [path, ...this.getDescendantPaths(path)]) {
      this.files.delete(filePath);
    }
  }

  async listDirectory(path: string): Promise<string[]> {
    this.throwInjectedFailure('listDirectory', path);
    const entryNames = this.getDescendantPaths(path).map(
      filePath => filePath.slice(path.length + 1).split('/')[0]
    );
    return [...new Set(entryNames)];
  }

  private getDescendantPaths(directory: string): string[] {
    return [...this.files.keys()].filter(path =>
      path.startsWith(`${directory}/`)
    );
  }

  private throwInjectedFailure(operation: FileOperation, path: string): void {
    if (this.shouldFail(operation, path)) {
      throw new Error(`Injected failure of ${operation} for path ${path}`);
    }
  }
}
