// Interface for writing workouts to Health Connect or HealthKit.

import type { HealthSaveField, TrackPoint } from '@quadrello/shared';

/** An optional field is present only when the user chose it and it has data. */
export interface Workout {
  rideId: string;
  title: string;
  startedAtMs: number;
  endedAtMs: number;
  distanceM: number;
  route?: TrackPoint[];
  heartRates?: { timeMs: number; hr: number }[];
  activeKilocalories?: number;
}

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

export interface HealthStore {
  /** The product name that the user knows, such as "Apple Health". */
  displayName: string;
  /** Asks for write access to exactly `fields`, and for no read access. */
  requestWriteAccess(fields: HealthSaveField[]): Promise<HealthAccess>;
  saveWorkout(workout: Workout): Promise<void>;
  /** Opens the page where the user can grant a denied permission. */
  openSettings(): Promise<void>;
}
