import {
  getBlockBounds,
  getTileId,
  getTileIdAt,
  isTileInBlock,
  projectLatitude,
  TileSet,
} from '@quadrello/shared';
import fc from 'fast-check';
import { getHomeOffset } from '../../__tests__/support/tracks';
import { computeCamera } from '../map/camera';
import { buildLinesGeometry } from '../map/lineGeometry';
import { getRegionBlock } from '../map/region';
import {
  getVisibleRectangles,
  mergeTileRectangles,
} from '../map/tileRectangles';
import { updateTileWindow } from '../map/tileWindow';
import { buildTrackLine, extendTrackLine } from '../trackLine';

function listTileIds({ left, top, right, bottom }) {
  const width = right - left;
  return Array.from({ length: width * (bottom - top) }, (_, index) =>
    getTileId(left + (index % width), top + Math.floor(index / width))
  );
}

describe('mergeTileRectangles', () => {
  const AREA = { left: 0, top: 0, right: 6, bottom: 6 };

  it('covers each claimed tile exactly once', () => {
    fc.assert(
      fc.property(fc.subarray(listTileIds(AREA)), tileIds => {
        const coveredIds = mergeTileRectangles(
          TileSet.from(tileIds),
          AREA
        ).flatMap(listTileIds);
        expect(coveredIds.sort((a, b) => a - b)).toEqual(tileIds);
      }),
      { seed: 14 }
    );
  });

  it('returns one rectangle for a full block', () => {
    expect(mergeTileRectangles(TileSet.from(listTileIds(AREA)), AREA)).toEqual([
      AREA,
    ]);
  });
});

describe('getVisibleRectangles', () => {
  const AREA = { left: 0, top: 0, right: 100, bottom: 100 };
  const TILES = TileSet.from([getTileId(9, 5), getTileId(14, 7)]);

  it('returns exact tiles while a tile is at least a point wide', () => {
    expect(getVisibleRectangles(TILES, AREA, 1).flatMap(listTileIds)).toEqual([
      ...TILES,
    ]);
  });

  it('returns the blocks that contain tiles when a tile is smaller', () => {
    expect(getVisibleRectangles(TILES, AREA, 1 / 4)).toEqual([
      { left: 8, top: 4, right: 16, bottom: 8 },
    ]);
  });
});

describe('updateTileWindow', () => {
  const buildViewport = (x, zoom = 12) => ({
    bounds: getBlockBounds({ x, y: 6000, size: 5 }),
    zoom,
  });
  const tileWindow = updateTileWindow(null, buildViewport(4000));

  it('keeps the window while the viewport stays inside it', () => {
    expect(updateTileWindow(tileWindow, buildViewport(4030))).toBe(tileWindow);
  });

  it('moves the window when the viewport leaves it', () => {
    expect(
      updateTileWindow(tileWindow, buildViewport(4500)).right
    ).toBeGreaterThan(4505);
  });

  it('hides the grid below zoom 8', () => {
    expect(
      updateTileWindow(tileWindow, buildViewport(4000, 7.9)).gridOpacity
    ).toBe(0);
  });
});

it('centres the focus in the part of the map above the sheet', () => {
  const center = getHomeOffset(0, 0);
  const camera = computeCamera(
    { center, zoom: 14 },
    { width: 400, height: 800, topInset: 0, bottomInset: 256 }
  );
  expect(
    projectLatitude(camera.center.lat) - projectLatitude(center.lat)
  ).toBeCloseTo(128 / 512);
});

it("starts at the principal city of the device's time zone", () => {
  const block = getRegionBlock({
    countryCode: 'US',
    timeZone: 'America/Chicago',
  });
  expect(isTileInBlock(getTileIdAt({ lat: 41.85, lon: -87.65 }), block)).toBe(
    true
  );
});

it('draws a line the short way across the antimeridian', () => {
  const geometry = buildLinesGeometry([
    [
      { lat: 0, lon: 179 },
      { lat: 0, lon: -179 },
    ],
  ]);
  expect(geometry.coordinates).toEqual([
    [
      [179, 0],
      [181, 0],
    ],
  ]);
});

it('keeps the changing tail of a long track line short', () => {
  const positions = Array.from({ length: 5000 }, (_, index) =>
    getHomeOffset(index * 5, 0)
  );
  expect(
    positions.reduce(extendTrackLine, buildTrackLine([])).tail.length
  ).toBeLessThan(200);
});
