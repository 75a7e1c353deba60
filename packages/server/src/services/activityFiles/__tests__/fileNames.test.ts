// Tests which file names count as activity files.

import { expect, it } from 'vitest';
import { getActivityFormat } from '../fileNames';

it.each([
  ['RIDE.FIT', 'fit'],
  ['activities/1.Tcx.GZ', 'tcx'],
  ['ride.gpx.xml', 'gpx'],
  ['ride.fit (1).gz', 'fit'],
  ['ride.fit.gpx', 'gpx'],
  ['ride.gpx.jpg', null],
  ['rides.gpx/', null],
])('maps %s to %s', (fileName, format) => {
  expect(getActivityFormat(fileName)).toBe(format);
});
