// Test data of the adapter tests.

export const START_MS = Date.parse('2026-06-12T08:00:00Z');

export const WORKOUT = {
  rideId: 'ride-1',
  title: 'Morning ride',
  startedAtMs: START_MS,
  endedAtMs: Date.parse('2026-06-12T09:00:00Z'),
  distanceM: 24_000,
};
export const ROUTE = [
  { lat: 41.9, lon: -87.7, timeMs: START_MS, accuracyM: 5 },
];
export const HEART_RATES = [{ timeMs: START_MS, hr: 132 }];

export const NOTIFICATION_CONTENT = {
  title: 'Recording',
  body: '1.2 km',
  channelName: 'Rides',
};
