// Tests of what the Android health adapter passes to Health Connect.

import {
  getSdkStatus,
  insertRecords,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { healthStore } from '../healthStore.android';
import { HEART_RATES, ROUTE, WORKOUT } from './fixtures';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  insertRecords: jest.fn(),
  requestPermission: jest.fn(async permissions => permissions),
}));

const START_TIME = '2026-06-12T08:00:00.000Z';

async function saveAndGetRecords(optionalFields = {}) {
  await healthStore.saveWorkout({ ...WORKOUT, ...optionalFields });
  return Object.fromEntries(
    insertRecords.mock.calls.map(([[record]]) => [record.recordType, record])
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
});

describe('requestWriteAccess', () => {
  it.each([
    ['workout', ['ExerciseSession', 'Distance']],
    ['route', ['ExerciseRoute']],
    ['heartRate', ['HeartRate']],
    ['calories', ['ActiveCaloriesBurned']],
  ])(
    'requests only the write permissions of %s',
    async (field, recordTypes) => {
      await healthStore.requestWriteAccess([field]);

      expect(requestPermission).toHaveBeenCalledWith(
        recordTypes.map(recordType => ({ accessType: 'write', recordType }))
      );
    }
  );

  it('resolves to granted when every permission is granted', async () => {
    expect(await healthStore.requestWriteAccess(['workout'])).toBe('granted');
  });

  it('resolves to denied when one permission is missing', async () => {
    requestPermission.mockResolvedValueOnce([
      { accessType: 'write', recordType: 'ExerciseSession' },
    ]);

    expect(await healthStore.requestWriteAccess(['workout'])).toBe('denied');
  });

  it('resolves to unavailable when Health Connect is not installed', async () => {
    getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_UNAVAILABLE);

    expect(await healthStore.requestWriteAccess(['workout'])).toBe(
      'unavailable'
    );
  });
});

describe('saveWorkout', () => {
  it('writes only a cycling session and its distance by default', async () => {
    const commonFields = {
      startTime: START_TIME,
      endTime: '2026-06-12T09:00:00.000Z',
      metadata: expect.anything(),
    };

    expect(await saveAndGetRecords()).toEqual({
      ExerciseSession: {
        ...commonFields,
        recordType: 'ExerciseSession',
        exerciseType: 8,
        title: 'Morning ride',
      },
      Distance: {
        ...commonFields,
        recordType: 'Distance',
        distance: { value: 24_000, unit: 'meters' },
      },
    });
  });

  it('writes the route with the three lengths that the library requires', async () => {
    const records = await saveAndGetRecords({ route: ROUTE });

    expect(records.ExerciseSession.exerciseRoute.route).toEqual([
      {
        time: START_TIME,
        latitude: 41.9,
        longitude: -87.7,
        horizontalAccuracy: { value: 5, unit: 'meters' },
        altitude: { value: 0, unit: 'meters' },
        verticalAccuracy: { value: 10_000, unit: 'meters' },
      },
    ]);
  });

  it('writes the heart rate', async () => {
    const records = await saveAndGetRecords({ heartRates: HEART_RATES });

    expect(records.HeartRate.samples).toEqual([
      { time: START_TIME, beatsPerMinute: 132 },
    ]);
  });

  it('writes the calories', async () => {
    const records = await saveAndGetRecords({ activeKilocalories: 540 });

    expect(records.ActiveCaloriesBurned.energy).toEqual({
      value: 540,
      unit: 'kilocalories',
    });
  });

  it('derives clientRecordId from the ride id and the record type', async () => {
    const records = await saveAndGetRecords();

    expect(records.Distance.metadata.clientRecordId).toBe('ride-1:Distance');
  });
});
