// One append-only file per ride, from Start until the server has the ride.

import { createOperationQueue } from '../../helpers/operationQueue';
import type { FileSystem } from '../device';
import { getRideDirectory } from './paths';
import {
  parseRideFile,
  serializeRideRecord,
  type RideRecord,
  type StoredRide,
} from './rideRecords';

const FILE_EXTENSION = '.jsonl';

export interface RideKey {
  id: string;
  userId: string;
}

function getRidePath({ id, userId }: RideKey): string {
  return `${getRideDirectory(userId)}/${id}${FILE_EXTENSION}`;
}

export class RideFiles {
  /** By path, the text of failed appends. The next append retries it. */
  private readonly unwrittenTexts = new Map<string, string>();
  private readonly enqueueOperation = createOperationQueue();

  constructor(private readonly fileSystem: FileSystem) {}

  /** Rejects when the write fails, but keeps the records in memory. */
  appendRecords(key: RideKey, records: RideRecord[]): Promise<void> {
    const path = getRidePath(key);
    return this.enqueueOperation(async () => {
      const text =
        (this.unwrittenTexts.get(path) ?? '') +
        records.map(serializeRideRecord).join('');
      this.unwrittenTexts.set(path, text);
      await this.fileSystem.appendFile(path, text);
      this.unwrittenTexts.delete(path);
    });
  }

  /** Includes unwritten records, so a ride also uploads from a full disk. */
  readRide(key: RideKey): Promise<StoredRide> {
    const path = getRidePath(key);
    return this.enqueueOperation(async () => {
      const writtenText = (await this.fileSystem.readFile(path)) ?? '';
      return parseRideFile(
        key.id,
        writtenText + (this.unwrittenTexts.get(path) ?? '')
      );
    });
  }

  removeRide(key: RideKey): Promise<void> {
    const path = getRidePath(key);
    return this.enqueueOperation(() => {
      this.unwrittenTexts.delete(path);
      return this.fileSystem.removePath(path);
    });
  }

  listRides(userId: string): Promise<RideKey[]> {
    return this.enqueueOperation(async () => {
      const fileNames = await this.fileSystem.listDirectory(
        getRideDirectory(userId)
      );
      return fileNames
        .filter(name => name.endsWith(FILE_EXTENSION))
        .map(name => ({ id: name.slice(0, -FILE_EXTENSION.length), userId }));
    });
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueueOperation(() => Promise.resolve());
  }
}
