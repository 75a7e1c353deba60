// A GPS receiver that delivers the fixes and failures it is given.

import type {
  LocationFailure,
  LocationFix,
  LocationService,
  Unsubscribe,
} from '@quadrello/mobile/src/services/device';
import { Emitter } from './emitter';

export class FakeLocation implements LocationService {
  private readonly fixes = new Emitter<LocationFix>();
  private readonly failures = new Emitter<LocationFailure>();

  get isWatched(): boolean {
    return this.fixes.hasListeners;
  }

  watchPosition(
    onFix: (fix: LocationFix) => void,
    onFailure: (failure: LocationFailure) => void
  ): Unsubscribe {
    const unsubscribeFixes = this.fixes.subscribe(onFix);
    const unsubscribeFailures = this.failures.subscribe(onFailure);
    return () => {
      unsubscribeFixes();
      unsubscribeFailures();
    };
  }

  emitFix(fix: LocationFix): void {
    this.fixes.emit(fix);
  }

  emitFailure(failure: LocationFailure): void {
    this.failures.emit(failure);
  }
}
