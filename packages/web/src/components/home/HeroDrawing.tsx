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
import Landscape from './Landscape';
import NewTileBanner from './NewTileBanner';
import RideLine from './RideLine';

const SCENE_BEFORE_RIDE = parseTileScene(`
  ............
  ............
  ............
  ...oooo??...
  ....####?...
  ...o####oo..
  ..oo####o...
  ...o####o...
  ....oo.o....
  ............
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
  'M250 650C360 690 420 660 470 600S600 575 630 520 620 360 700 345 820 330 845 365 850 420 850 460';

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
          <Landscape />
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
