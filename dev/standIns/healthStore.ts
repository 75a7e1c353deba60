// A health store that records the access requests and the saved workouts.

import type {
  HealthAccess,
  HealthStore,
  Workout,
} from '@quadrello/mobile/src/services/device';
import type { HealthSaveField } from '@quadrello/shared';

export class FakeHealthStore implements HealthStore {
  displayName = 'Apple Health';
  /** Any value but `granted` also makes saveWorkout reject. */
  access: HealthAccess = 'granted';
  readonly accessRequests: HealthSaveField[][] = [];
  readonly workouts: Workout[] = [];
  openedSettingsCount = 0;

  async requestWriteAccess(fields: HealthSaveField[]): Promise<HealthAccess> {
    this.accessRequests.push(fields);
    return this.access;
  }

  async saveWorkout(workout: Workout): Promise<void> {
    if (this.access !== 'granted') {
      throw new Error(`Health store access is ${this.access}`);
    }
    this.workouts.push(workout);
  }

  async openSettings(): Promise<void> {
    this.openedSettingsCount++;
  }
}
