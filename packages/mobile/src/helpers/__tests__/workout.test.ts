import { estimateActiveKilocalories } from '../workout';

it.each([
  [12, 225],
  [20, 525],
  [28, 825],
])(
  'estimates one hour at %d km/h as %d active kcal',
  (speedKmh, expectedKilocalories) => {
    expect(estimateActiveKilocalories(speedKmh * 1000, 3600)).toBe(
      expectedKilocalories
    );
  }
);
