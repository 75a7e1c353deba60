// Tests of what the iOS health adapter passes to HealthKit.

import {
  AuthorizationStatus,
  authorizationStatusFor,
  isHealthDataAvailable,
  requestAuthorization,
  saveWorkoutSample,
  WorkoutActivityType,
} from '@kingstinct/react-native-healthkit';
import { healthStore } from '../healthStore.ios';
import { HEART_RATES, ROUTE, WORKOUT } from './fixtures';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { sharingDenied: 1, sharingAuthorized: 2 },
  WorkoutActivityType: { cycling: 13 },
  authorizationStatusFor: jest.fn(),
  isHealthDataAvailable: jest.fn(() => true),
  requestAuthorization: jest.fn(),
  saveWorkoutSample: jest.fn(),
}));

const startDate = new Date(WORKOUT.startedAtMs);
const endDate = new Date(WORKOUT.endedAtMs);
const saveWorkoutRoute = jest.fn();

function getSavedQuantities() {
  const [, quantities] = saveWorkoutSample.mock.lastCall;
  return quantities;
}

function denyType(deniedType) {
  authorizationStatusFor.mockImplementation(type =>
    type === deniedType
      ? AuthorizationStatus.sharingDenied
      : AuthorizationStatus.sharingAuthorized
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  authorizationStatusFor.mockReturnValue(AuthorizationStatus.sharingAuthorized);
  saveWorkoutSample.mockResolvedValue({ saveWorkoutRoute });
});

describe('requestWriteAccess', () => {
  it.each([
    [
      'workout',
      ['HKWorkoutTypeIdentifier', 'HKQuantityTypeIdentifierDistanceCycling'],
    ],
    ['route', ['HKWorkoutTypeIdentifier', 'HKWorkoutRouteTypeIdentifier']],
    ['heartRate', ['HKQuantityTypeIdentifierHeartRate']],
    ['calories', ['HKQuantityTypeIdentifierActiveEnergyBurned']],
  ])('requests only the write permissions of %s', async (field, toShare) => {
    await healthStore.requestWriteAccess([field]);

    expect(requestAuthorization).toHaveBeenCalledWith({ toShare });
  });

  it('resolves to granted when every type is authorized', async () => {
    expect(await healthStore.requestWriteAccess(['workout'])).toBe('granted');
  });

  it('resolves to denied when one type is not authorized', async () => {
    denyType('HKQuantityTypeIdentifierDistanceCycling');

    expect(await healthStore.requestWriteAccess(['workout'])).toBe('denied');
  });

  it('resolves to unavailable on a device without HealthKit', async () => {
    isHealthDataAvailable.mockReturnValueOnce(false);

    expect(await healthStore.requestWriteAccess(['workout'])).toBe(
      'unavailable'
    );
  });
});

describe('saveWorkout', () => {
  it('writes only a cycling workout and its distance by default', async () => {
    await healthStore.saveWorkout(WORKOUT);

    const distance = {
      startDate,
      endDate,
      quantityType: 'HKQuantityTypeIdentifierDistanceCycling',
      quantity: 24_000,
      unit: 'm',
    };
    expect(saveWorkoutSample).toHaveBeenCalledWith(
      WorkoutActivityType.cycling,
      [distance],
      startDate,
      endDate
    );
    expect(saveWorkoutRoute).not.toHaveBeenCalled();
  });

  it('writes the route', async () => {
    await healthStore.saveWorkout({ ...WORKOUT, route: ROUTE });

    expect(saveWorkoutRoute).toHaveBeenCalledWith([
      {
        date: startDate,
        latitude: 41.9,
        longitude: -87.7,
        horizontalAccuracy: 5,
        altitude: 0,
        verticalAccuracy: -1,
        course: -1,
        speed: -1,
      },
    ]);
  });

  it('writes the heart rate', async () => {
    await healthStore.saveWorkout({ ...WORKOUT, heartRates: HEART_RATES });

    expect(getSavedQuantities()).toContainEqual({
      startDate,
      endDate: startDate,
      quantityType: 'HKQuantityTypeIdentifierHeartRate',
      quantity: 132,
      unit: 'count/min',
    });
  });

  it('writes the calories', async () => {
    await healthStore.saveWorkout({ ...WORKOUT, activeKilocalories: 540 });

    expect(getSavedQuantities()).toContainEqual({
      startDate,
      endDate,
      quantityType: 'HKQuantityTypeIdentifierActiveEnergyBurned',
      quantity: 540,
      unit: 'kcal',
    });
  });

  it('writes nothing when the permission of one field was revoked', async () => {
    denyType('HKWorkoutRouteTypeIdentifier');

    await expect(
      healthStore.saveWorkout({ ...WORKOUT, route: ROUTE })
    ).rejects.toThrow('HKWorkoutRouteTypeIdentifier');
    expect(saveWorkoutSample).not.toHaveBeenCalled();
  });
});
