// What survives a reload of the phone page: the app's storage and the state of
// the phone itself.

import type { NamedTrack } from '../../demo/content';
import type { StorageContents } from '../../standIns/storage';
import { PersistentMap } from './persistentMap';
import type { PhoneSettings } from './settings';

interface PhoneState {
  settings: PhoneSettings;
  /** How far playback has moved the app's clock ahead of the real time. */
  clockOffsetMs: number;
  track: NamedTrack;
  trackIndex: number;
}

export class PhoneStorage implements StorageContents {
  private readonly maps: PersistentMap[];

  private constructor(
    readonly secrets: PersistentMap,
    readonly items: PersistentMap,
    readonly files: PersistentMap,
    private readonly state: PersistentMap
  ) {
    this.maps = [secrets, items, files, state];
  }

  static async load(): Promise<PhoneStorage> {
    const [secrets, items, files, state] = await Promise.all(
      ['secrets', 'items', 'files', 'state'].map(PersistentMap.load)
    );
    return new PhoneStorage(secrets, items, files, state);
  }

  readState<Key extends keyof PhoneState>(
    key: Key
  ): PhoneState[Key] | undefined {
    const json = this.state.get(key);
    return json === undefined ? undefined : JSON.parse(json);
  }

  writeState<Key extends keyof PhoneState>(
    key: Key,
    value: PhoneState[Key]
  ): void {
    this.state.set(key, JSON.stringify(value));
  }

  clear(): void {
    this.maps.forEach(map => map.clear());
  }

  async waitForWrites(): Promise<void> {
    await Promise.all(this.maps.map(map => map.waitForWrites()));
  }
}
