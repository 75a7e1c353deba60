// A ride's track with the rider's position at its end, for a TileDrawing.

import clsx from 'clsx';
import type { ReactNode } from 'react';
import styles from './RideLine.module.css';

const LAYERS = ['trackCasing', 'track', 'positionCasing', 'position'];

interface RideLineProps {
  /** In hundredths of a unit: browsers measure very short curves inexactly. */
  pathData: string;
  isAnimated?: boolean;
}

export default function RideLine({
  pathData,
  isAnimated,
}: RideLineProps): ReactNode {
  return (
    <g
      transform="scale(0.01)"
      className={clsx(styles.line, isAnimated && styles.animated)}
    >
      {LAYERS.map(layer => (
        <path
          key={layer}
          d={pathData}
          pathLength={100}
          className={styles[layer]}
        />
      ))}
    </g>
  );
}
