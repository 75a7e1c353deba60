// The rider's tiles around the square, with a legend.

import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSquareSize } from '../../helpers/format';
import { buildRiderScene } from '../../helpers/riderScene';
import { parseTileScene } from '../../helpers/tileScene';
import type { TileSummary } from '../../helpers/tileSummary';
import Card from '../common/Card';
import styles from './RiderTileMap.module.css';
import TileDrawing from './TileDrawing';

const LEGEND_ENTRIES = [
  { labelKey: 'score.square', swatch: parseTileScene('#') },
  { labelKey: 'tileSets.claimed', swatch: parseTileScene('o') },
  { labelKey: 'tileSets.nextSquare', swatch: parseTileScene('?') },
] as const;

interface RiderTileMapProps {
  summary: TileSummary;
}

export default function RiderTileMap({
  summary,
}: RiderTileMapProps): ReactNode {
  const { t } = useTranslation();
  const { claimedTiles, square, nextSquare } = summary;
  const scene = useMemo(
    () => buildRiderScene(claimedTiles, square, nextSquare.missingTileIds),
    [claimedTiles, square, nextSquare]
  );
  const hiddenTileCount =
    claimedTiles.size -
    scene.claimedTileIds.length -
    scene.squareTileIds.length;

  return (
    <Card className={styles.card}>
      <TileDrawing
        scene={scene}
        label={t('score.mapLabel', { square: formatSquareSize(square.size) })}
      />
      <ul className={styles.legend}>
        {LEGEND_ENTRIES.map(({ labelKey, swatch }) => (
          <li key={labelKey}>
            <TileDrawing scene={swatch} />
            {t(labelKey)}
          </li>
        ))}
      </ul>
      {hiddenTileCount > 0 && (
        <small>{t('score.hiddenTiles', { count: hiddenTileCount })}</small>
      )}
    </Card>
  );
}
