// Tests which activity types claim no tiles.

import { expect, it } from 'vitest';
import { classifyActivityType } from '../activityTypes';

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
