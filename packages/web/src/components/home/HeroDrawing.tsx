// The game in one animation: a ride claims three missing tiles, and the square
// grows from 4×4 to 5×5.

import { getTileId } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSquareSize } from '../../helpers/format';
import { buildRoundedTilesPath } from '../../helpers/tilePaths';
import { parseTileScene } from '../../helpers/tileScene';
import TileDrawing from '../tiles/TileDrawing';
import styles from './HeroDrawing.module.css';
import NewTileBanner from './NewTileBanner';
import RideLine from './RideLine';

const SCENE_BEFORE_RIDE = parseTileScene(`
  ............
  ............
  .....o......
  ...oooo??...
  ....####?...
  ...o####oo..
  ..oo####o...
  ...o####o...
  ....oo.o....
  .....o......
  ............
`);
const SQUARE_GROWTH = parseTileScene(`
  ............
  ............
  ............
  ....###.....
  ............
  ........#...
  ........#...
  ........#...
`);
const GROWN_SQUARE_SIZE = 5;

const TRACK =
  'M2.5 6.5C3.6 6.9 4.2 6.6 4.7 6S5.9 5.7 6.2 5.2 6.1 3.6 6.9 3.45 8.2 3.3 8.45 3.65 8.5 4.2 8.5 4.55';

/** `delayS` is the moment when the animated track enters the tile. */
const NEW_TILES = [
  { tileId: getTileId(7, 3), delayS: 2.15 },
  { tileId: getTileId(8, 3), delayS: 2.5 },
  { tileId: getTileId(8, 4), delayS: 2.85 },
];

export default function HeroDrawing(): ReactNode {
  const { t } = useTranslation();
  return (
    <div aria-hidden className={styles.frame}>
      <div className={styles.map}>
        <TileDrawing scene={SCENE_BEFORE_RIDE}>
          <path
            d={buildRoundedTilesPath(SQUARE_GROWTH.squareTileIds)}
            className={styles.squareGrowth}
          />
          {NEW_TILES.map(({ tileId, delayS }) => (
            <path
              key={tileId}
              d={buildRoundedTilesPath([tileId])}
              className={styles.newTile}
              style={{ animationDelay: `${delayS}s` }}
            />
          ))}
          <RideLine pathData={TRACK} isAnimated />
        </TileDrawing>
      </div>
      <div className={styles.banner}>
        <NewTileBanner
          text={t('home.drawing.squareGrown', {
            square: formatSquareSize(GROWN_SQUARE_SIZE),
          })}
        />
      </div>
    </div>
  );
}
