// What the map shows while no position is known: the square, or the device's
// region. It reads no location.

import { getBlockBounds } from '@quadrello/shared';
import { useMemo } from 'react';
import type { MapFocus } from '../helpers/map/camera';
import { getRegionBlock } from '../helpers/map/region';
import { selectSquare } from '../store/selectors/tiles';
import { useAppSelector } from './useAppStore';

// Shows the tiles around the square, where the next square usually lies.
const MARGIN_TILES = 1;

export function useHomeFocus(): MapFocus {
  const square = useAppSelector(selectSquare);
  const localeSettings = useAppSelector(state => state.device.localeSettings);
  const { x, y, size } = square ?? getRegionBlock(localeSettings);
  return useMemo(
    () => ({
      bounds: getBlockBounds({
        x: x - MARGIN_TILES,
        y: y - MARGIN_TILES,
        size: size + 2 * MARGIN_TILES,
      }),
    }),
    [x, y, size]
  );
}
