// Names a bearing by the nearest of eight compass points.

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const SECTOR_DEG = 360 / COMPASS_POINTS.length;

export function getCompassPoint(
  bearingDeg: number
): (typeof COMPASS_POINTS)[number] {
  return COMPASS_POINTS[
    Math.round(bearingDeg / SECTOR_DEG) % COMPASS_POINTS.length
  ];
}
