// A route over the rider's claimed tiles, with its unclaimed tiles dashed.

import { decodePolyline, type TileId, type TileSet } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  buildGridPath,
  buildLinePath,
  buildRectanglesPath,
  fitDrawingFrame,
} from '../../helpers/drawing';
import {
  expandToWholeTiles,
  getTileRectangle,
  getVisibleRectangles,
  TARGET_TILE_INSET,
} from '../../helpers/map/tileRectangles';
import LinePath from './LinePath';

const SIZE = { width: 360, height: 200, padding: 36 };

interface RouteDrawingProps {
  polyline: string;
  claimedTiles: TileSet;
  unclaimedTileIds: TileId[];
}

export default function RouteDrawing({
  polyline,
  claimedTiles,
  unclaimedTileIds,
}: RouteDrawingProps): ReactNode {
  const { colors } = useTheme();
  const line = decodePolyline(polyline);
  const frame = fitDrawingFrame(line, SIZE);
  const linePath = buildLinePath(frame, line);
  const claimed = getVisibleRectangles(
    claimedTiles,
    expandToWholeTiles(frame),
    frame.tileSize
  );
  const unclaimed = unclaimedTileIds.map(tileId =>
    getTileRectangle(tileId, TARGET_TILE_INSET)
  );
  return (
    <View
      aria-hidden
      style={[styles.drawing, { backgroundColor: colors.drawingBackground }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      >
        <Path
          d={buildRectanglesPath(frame, claimed)}
          fill={colors.accent}
          fillOpacity={0.24}
        />
        <Path
          d={buildGridPath(frame)}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
        <Path
          d={buildRectanglesPath(frame, unclaimed)}
          fill={colors.highlightSurface}
          stroke={colors.targetOutline}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
        <LinePath path={linePath} color={colors.surface} width={7} />
        <LinePath path={linePath} color={colors.route} width={3.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { aspectRatio: SIZE.width / SIZE.height },
});
