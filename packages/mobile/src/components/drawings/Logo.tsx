// The Quadrello mark: three white tiles and a tilted orange one.

import { LIGHT_COLORS } from '@quadrello/shared';
import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

const TILE = { width: 19, height: 19, rx: 4.5 };

interface LogoProps {
  size: number;
}

export default function Logo({ size }: LogoProps): ReactNode {
  const { accent, onAccent, highlight } = LIGHT_COLORS;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={19} fill={accent} />
      <Rect {...TILE} x={15} y={17} fill={onAccent} />
      <Rect {...TILE} x={15} y={39} fill={onAccent} />
      <Rect {...TILE} x={37} y={39} fill={onAccent} />
      <Rect
        {...TILE}
        x={39}
        y={14}
        fill={highlight}
        transform="rotate(14 48.5 23.5)"
      />
    </Svg>
  );
}
