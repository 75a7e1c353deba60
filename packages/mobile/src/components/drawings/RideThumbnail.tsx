// A small drawing of a ride's track on the grid.

import { decodePolyline } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  buildGridPath,
  buildLinePath,
  fitDrawingFrame,
} from '../../helpers/drawing';
import { RADII } from '../../theme/theme';
import LinePath from './LinePath';

const SIZE = 56;

interface RideThumbnailProps {
  polyline: string;
}

export default function RideThumbnail({
  polyline,
}: RideThumbnailProps): ReactNode {
  const { colors } = useTheme();
  const line = decodePolyline(polyline);
  const frame = fitDrawingFrame(line, {
    width: SIZE,
    height: SIZE,
    padding: 9,
  });
  return (
    <View
      aria-hidden
      style={[styles.thumbnail, { backgroundColor: colors.accentSurface }]}
    >
      {line.length > 0 && (
        <Svg width={SIZE} height={SIZE}>
          <Path d={buildGridPath(frame)} stroke={colors.surface} />
          <LinePath
            path={buildLinePath(frame, line)}
            color={colors.accent}
            width={2}
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: SIZE,
    height: SIZE,
    borderRadius: RADII.m,
    overflow: 'hidden',
  },
});
