// Recognizes virtual and motorized activities by the labels that files, export
// archives and platforms give them.

import type { TrackExclusion } from './activityFile';

type TypeExclusion = Exclude<TrackExclusion, 'planned_route'>;

// Strava translates the types in activities.csv; `virtu` covers its languages
// in Latin script.
const VIRTUAL_TYPE_PATTERN =
  /virtu|виртуал|バーチャル|仮想|가상|虚拟|虛擬|indoor|treadmill|^spin(ning)?$|^esport$/;

const VIRTUAL_CREATOR_PATTERN =
  /zwift|mywhoosh|rouvy|virtualtraining|virtugo|fulgaz|r_?gt.cycling|tacx/i;

const MOTORIZED_TYPES = new Set([
  'airplane',
  'atv',
  'autoracing',
  'boating',
  'bus',
  'car',
  'driving',
  'drivingbus',
  'drivingcar',
  'drivinggeneral',
  'ferry',
  'flying',
  'motocross',
  'motorbike',
  'motorboat',
  'motorcycle',
  'motorcycling',
  'motorsports',
  'snowmobiling',
  'train',
]);

/** Accepts any spelling: `VirtualRide`, `Virtual Ride`, `virtual_activity`. */
export function classifyActivityType(type: string): TypeExclusion | null {
  // Garmin Connect appends a version to some types, as in `motorcycling_v2`.
  const normalizedType = type.toLowerCase().replace(/_v\d$|[\s_-]/g, '');
  if (VIRTUAL_TYPE_PATTERN.test(normalizedType)) {
    return 'virtual';
  }
  return MOTORIZED_TYPES.has(normalizedType) ? 'motorized' : null;
}

/** Recognizes applications that record nothing but indoor rides. */
export function classifyCreator(creator: string): 'virtual' | null {
  return VIRTUAL_CREATOR_PATTERN.test(creator) ? 'virtual' : null;
}
