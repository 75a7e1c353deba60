// An invented street map under the app's tile layers. A tile is 2 by 2 units.

import type { ReactNode } from 'react';
import RideLine from './RideLine';
import styles from './StreetMapDrawing.module.css';

const RIVER = 'M-.5 2.6C1 2.4 1.4 3.8.9 5s.6 2.2 2.2 2.2S5 8.8 6.6 8.4';
const STREETS = [
  'M0 1.2 6 .5M0 2.1 6 1.6M1.6 3.3 6 2.8M1.5 3.9 6 3.5M0 5.6l6-.3',
  'M0 6.4 6 6.1M3.4 7l2.6-.2M0 7.7l2.9.3M0 9.1l6 .3',
  'M.5 0l.2 2.3M1.7 0l.2 6.5M3.3 0l.2 6.9M4.1 0l.3 7.3M5.5 0l.2 8',
  'M.3 3.2l.1 7M2.3 7.5l-.1 3M3.6 7.8l-.2 3M4.8 8.6l-.1 2',
].join('');
const MAIN_ROADS =
  'M1.3 10.5l.1-2.4 1.2-1.5-.2-6.6M0 4.7l6-.5M4.8 0l.3 7.2L6 9.9M0 8.4l6 .5';
const GRID = 'M1 0v11M3 0v11M5 0v11M0 1h6M0 3h6M0 5h6M0 7h6M0 9h6';
const CLAIMED_TILES = 'M-1 3h2v2h6v6h-8z';
const SQUARE = 'M-1 5h6v7h-6z';
const NEW_TILES = 'M1 3h2v2H1zM3 3h2v2H3z';
const TARGET_TILE = 'M5.1 3.1h2v1.8h-2z';
const TRACK = 'M130 1050l10-240 120-150-6-211L410 436';

export default function StreetMapDrawing(): ReactNode {
  return (
    <svg viewBox="0 0 6 10.5" className={styles.map}>
      <path d={RIVER} className={styles.river} />
      <path d={STREETS} className={styles.streets} />
      <path d={MAIN_ROADS} className={styles.mainRoads} />
      <path d={CLAIMED_TILES} className={styles.claimedTiles} />
      <path d={GRID} className={styles.grid} />
      <path d={SQUARE} className={styles.square} />
      <path d={NEW_TILES} className={styles.newTiles} />
      <path d={TARGET_TILE} className={styles.targetTile} />
      <RideLine pathData={TRACK} />
    </svg>
  );
}
