// Draws a tile scene as SVG, with one path per kind of tile. Children are drawn
// on top, in a space where a tile is 1 by 1.

import type { ReactNode } from 'react';
import {
  buildRoundedTilesPath,
  buildTileRunsPath,
} from '../../helpers/tilePaths';
import { getEmptyTileIds, type TileScene } from '../../helpers/tileScene';
import styles from './TileDrawing.module.css';

/** In a wider scene, a tile has too few pixels for gaps and round corners. */
const MAX_DETAILED_COLUMN_COUNT = 72;

interface TileDrawingProps {
  scene: TileScene;
  /** Without a label the drawing is decorative. */
  label?: string;
  children?: ReactNode;
}

export default function TileDrawing({
  scene,
  label,
  children,
}: TileDrawingProps): ReactNode {
  const isDetailed = scene.columnCount <= MAX_DETAILED_COLUMN_COUNT;
  const buildPath = isDetailed ? buildRoundedTilesPath : buildTileRunsPath;
  return (
    <svg
      viewBox={`0 0 ${scene.columnCount} ${scene.rowCount}`}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      className={isDetailed ? styles.drawing : styles.denseDrawing}
    >
      {isDetailed && (
        <path d={buildPath(getEmptyTileIds(scene))} className={styles.empty} />
      )}
      <path d={buildPath(scene.claimedTileIds)} className={styles.claimed} />
      <path d={buildPath(scene.squareTileIds)} className={styles.square} />
      <path d={buildPath(scene.newTileIds)} className={styles.new} />
      <path d={buildPath(scene.targetTileIds)} className={styles.target} />
      {children}
    </svg>
  );
}
