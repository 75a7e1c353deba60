// Tests of the SVG path data of tiles.

import { getTileId } from '@quadrello/shared';
import { describe, expect, it } from 'vitest';
import { buildTileRunsPath } from '../tilePaths';

describe('buildTileRunsPath', () => {
  it('merges adjacent tiles of a row into one rectangle', () => {
    expect(buildTileRunsPath([getTileId(2, 1), getTileId(3, 1)])).toBe(
      'M2 1h2v1h-2z'
    );
  });

  it('starts a new rectangle after a gap', () => {
    expect(buildTileRunsPath([getTileId(2, 1), getTileId(4, 1)])).toBe(
      'M2 1h1v1h-1zM4 1h1v1h-1z'
    );
  });
});
