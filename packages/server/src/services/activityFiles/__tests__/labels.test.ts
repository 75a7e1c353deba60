// Tests of the functions that interpret activity types, file names and titles.

import { MAX_TITLE_LENGTH } from '@quadrello/shared';
import { describe, expect, it } from 'vitest';
import { classifyActivityType } from '../activityTypes';
import { getActivityFormat } from '../fileNames';
import { cleanTitle } from '../titles';

describe('classifyActivityType', () => {
  it.each([
    'VirtualRide',
    'Virtuelle Radfahrt',
    'Vélo virtuel',
    'Виртуальный заезд',
    'バーチャルライド',
    'indoor_cycling',
    'treadmill_running',
  ])('classifies %s as virtual', type => {
    expect(classifyActivityType(type)).toBe('virtual');
  });

  it.each(['driving', 'Car', 'motorcycling_v2'])(
    'classifies %s as motorized',
    type => {
      expect(classifyActivityType(type)).toBe('motorized');
    }
  );

  it.each(['Ride', 'E-Bike Ride', 'hiking', 'training', 'cargo bike', ''])(
    'does not exclude "%s"',
    type => {
      expect(classifyActivityType(type)).toBeNull();
    }
  );
});

describe('getActivityFormat', () => {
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
});

describe('cleanTitle', () => {
  it('replaces line breaks and control characters with one space', () => {
    expect(cleanTitle(' Lake\r\n\0loop ')).toBe('Lake loop');
  });

  it('does not cut an emoji in half', () => {
    const prefix = 'a'.repeat(MAX_TITLE_LENGTH - 1);
    expect(cleanTitle(`${prefix}🚲`)).toBe(prefix);
  });
});
