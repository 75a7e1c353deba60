import { expect, it } from 'vitest';
import { filterPoint, filterTrack, stripHeartRate } from '../trackPoint';

const POINT = { timeMs: 0, lat: 48.1, lon: 11.5 };

it.each([
  ['without accuracy', {}],
  ['with an accuracy of 50 m', { accuracyM: 50 }],
  ['on the equator', { lat: 0 }],
  ['at latitude 85.0511', { lat: 85.0511 }],
])('keeps a point %s', (_description, fields) => {
  expect(filterPoint({ ...POINT, ...fields })).toEqual({ ...POINT, ...fields });
});

it.each([
  ['with an accuracy above 50 m', { accuracyM: 50.1 }],
  ['that rounds to 0,0', { lat: 0.0000004, lon: 0 }],
  ['beyond latitude -85.0511', { lat: -85.0512 }],
  ['whose longitude is NaN', { lon: NaN }],
])('drops a point %s', (_description, fields) => {
  expect(filterPoint({ ...POINT, ...fields })).toBeNull();
});

it('rounds coordinates to six decimals', () => {
  expect(filterPoint({ ...POINT, lat: 48.12345678 }).lat).toBe(48.123457);
});

it('removes a segment whose points are all dropped', () => {
  expect(filterTrack([[{ ...POINT, accuracyM: 99 }], [POINT]])).toEqual([
    [POINT],
  ]);
});

it('strips heart rate and nothing else', () => {
  expect(stripHeartRate([[{ ...POINT, accuracyM: 5, hr: 140 }]])).toEqual([
    [{ ...POINT, accuracyM: 5 }],
  ]);
});
