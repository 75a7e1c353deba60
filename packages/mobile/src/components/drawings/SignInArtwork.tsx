// The game in one picture: a ride leaves the square and claims two new tiles.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect, type RectProps } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import LinePath from './LinePath';

const CELL_SIZE = 48;
const TRACK_PATH =
  'M120 360C176 380 170 312 226 310C290 308 250 206 310 206C330 206 340 214 360 214';

// S: in the square, c: claimed, N: new, t: target.
const ROWS = [
  '..........',
  '..........',
  '..........',
  '....c.....',
  '...cccNN..',
  '...SSSSt..',
  '...SSSSt..',
  '..cSSSSc..',
  '...SSSSc..',
  '....cc....',
];

interface SignInArtworkProps {
  minHeight: number;
}

export default function SignInArtwork({
  minHeight,
}: SignInArtworkProps): ReactNode {
  const { colors } = useTheme();
  const paints: Record<string, RectProps> = {
    '.': { fill: colors.surfaceVariant },
    S: { fill: colors.accent },
    c: { fill: colors.accent, fillOpacity: 0.28 },
    N: { fill: colors.highlight },
    t: {
      fill: colors.highlightSurface,
      stroke: colors.highlight,
      strokeWidth: 2,
      strokeDasharray: '5 4',
    },
  };
  const side = ROWS.length * CELL_SIZE;
  return (
    <View aria-hidden style={[styles.artwork, { minHeight }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`44 0 ${side - 88} ${side}`}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        {ROWS.flatMap((cells, row) =>
          [...cells].map((cell, column) => (
            <Rect
              key={`${column}/${row}`}
              x={column * CELL_SIZE + 2}
              y={row * CELL_SIZE + 2}
              width={CELL_SIZE - 4}
              height={CELL_SIZE - 4}
              rx={9}
              {...paints[cell]}
            />
          ))
        )}
        <LinePath path={TRACK_PATH} color={colors.white} width={5} />
        <Circle
          cx={360}
          cy={214}
          r={9}
          fill={colors.onHighlight}
          stroke={colors.white}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // It takes the height that the form and the keyboard leave free.
  artwork: { flexGrow: 1, overflow: 'hidden' },
});
