// Answers GET /tiles with a very large history, which would take too long to import.

import type { Page } from '@playwright/test';
import type { TileCoordinates } from '@quadrello/shared';

/** Munich, Chicago, São Paulo, Nairobi and Melbourne. */
const REGIONS = [
  { x: 8718, y: 5685, radius: 125 },
  { x: 4200, y: 6090, radius: 93 },
  { x: 6069, y: 9295, radius: 93 },
  { x: 9867, y: 8250, radius: 93 },
  { x: 14789, y: 10053, radius: 93 },
];

/** Returns the tiles inside an irregular outline. */
function buildRegionTiles({ x, y, radius }: (typeof REGIONS)[number]) {
  const tiles: TileCoordinates[] = [];
  for (let row = -2 * radius; row <= 2 * radius; row++) {
    for (let column = -2 * radius; column <= 2 * radius; column++) {
      const angle = Math.atan2(row, column);
      const scale =
        1 +
        0.1 * Math.sin(3 * angle) +
        0.06 * Math.sin(11 * angle) +
        0.03 * Math.sin(37 * angle);
      if (Math.hypot(row, column) <= radius * scale) {
        tiles.push([x + column, y + row]);
      }
    }
  }
  return tiles;
}

/** Serves more than 150,000 tiles on five continents. */
export async function serveWorldTiles(page: Page) {
  const tiles = REGIONS.flatMap(buildRegionTiles);
  await page.route('/api/tiles', route => route.fulfill({ json: { tiles } }));
}
