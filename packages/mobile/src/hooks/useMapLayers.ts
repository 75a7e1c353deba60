// Builds the map's layers from their geometries, the theme and the pulses.

import { useIsFocused } from '@react-navigation/native';
import { useTheme } from '../context/ThemeContext';
import { buildMapLayers } from '../helpers/map/layers';
import type { TileWindow } from '../helpers/map/tileWindow';
import type { MapLayer } from '../services/device';
import { selectSquare } from '../store/selectors/tiles';
import { useAppSelector } from './useAppStore';
import { useMapGeometries, type MapContent } from './useMapGeometries';
import { usePulse } from './usePulse';

export function useMapLayers(
  content: MapContent,
  tileWindow: TileWindow | null
): MapLayer[] {
  const theme = useTheme();
  const square = useAppSelector(selectSquare);
  const geometries = useMapGeometries(content, tileWindow, useIsFocused());
  return buildMapLayers(geometries, {
    theme,
    gridOpacity: tileWindow?.gridOpacity ?? 0,
    isTilePulsing: usePulse(content.latestTileId),
    isSquarePulsing: usePulse(square?.size),
  });
}
