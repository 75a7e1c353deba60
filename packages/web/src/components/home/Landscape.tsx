// A river, roads and contour lines, which make the hero's tiles read as a map.

import type { ReactNode } from 'react';
import styles from './Landscape.module.css';

const RIVER =
  'M4.2 0C4.6 1.4 2.2 1.8 2.3 3.3S1.1 5.6 1.5 7s1.6 1.9 3.2 2.3 2.7.5 4-.4 1.9-1.5 3.3-1.3';
const ROADS = [
  'M0 5.9C1 5.8 1.7 6.2 2.5 6.5',
  'C3.6 6.9 4.2 6.6 4.7 6S6 5.75 6.3 5.2 6.2 3.6 7 3.45 8.2 3.3 8.45 3.65 8.5 4.2 8.5 4.6',
  'M8.5 4.6c0 1.4.9 1.6.9 2.8S8.6 9.6 8.9 11',
  'M7 3.45C6.4 2.6 5.6 2.6 5.5 1.7S5.9.6 5.8 0',
  'M4.7 6c.2 1 1 1.3.8 2.4S4.6 10 4.7 11',
  'M6.3 5.2c1 .6 2 .3 3 .3S11 4.6 12 4.7',
  'M.6 2.6c1.4.2 2 .8 3 .9S5 4.6 6.4 4.5',
  'M8.3 3.5C9.2 3.3 9.6 2.4 11.4 2.2',
  'M5.5 7.8c1.2-.5 2.4.1 3.9-.4',
].join('');
const CONTOUR = 'M-1 0c0-.6.4-.7.8-.8S.7-.9.9-.4.8.3.5.6-.2.7-.5.6-1 .4-1 0z';
const HILLS = [
  { x: 10.5, y: 6.3, contourScales: [0.3, 0.6, 0.9] },
  { x: 3.7, y: 2.3, contourScales: [0.25, 0.5, 0.75] },
];

export default function Landscape(): ReactNode {
  return (
    <g className={styles.landscape}>
      <path d={RIVER} className={styles.river} />
      <path d={ROADS} className={styles.road} />
      {HILLS.flatMap(({ x, y, contourScales }) =>
        contourScales.map(scale => (
          <path
            key={`${x} ${scale}`}
            d={CONTOUR}
            transform={`translate(${x} ${y}) scale(${scale})`}
            className={styles.contour}
          />
        ))
      )}
    </g>
  );
}
