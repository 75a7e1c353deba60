// The headline card with the square, a row of figures, and the tile map.

import { SquareDashed } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSquareSize } from '../../helpers/format';
import type { TileSummary } from '../../helpers/tileSummary';
import FigureList, { type Figure } from '../common/FigureList';
import RiderTileMap from './RiderTileMap';
import styles from './ScoreOverview.module.css';

interface ScoreOverviewProps {
  summary: TileSummary;
  figures: Figure[];
  /** Shown at the bottom of the headline card. */
  children: ReactNode;
}

export default function ScoreOverview({
  summary,
  figures,
  children,
}: ScoreOverviewProps): ReactNode {
  const { t } = useTranslation();
  const { square, nextSquare } = summary;
  return (
    <div className={styles.overview}>
      <div className={styles.score}>
        <section data-scheme="dark" className={styles.headline}>
          <h2>
            {t('score.square')} <strong>{formatSquareSize(square.size)}</strong>
          </h2>
          <p className={styles.nextSquare}>
            <SquareDashed size={20} />
            {t('score.nextSquare', {
              count: nextSquare.missingTileIds.length,
              square: formatSquareSize(nextSquare.size),
            })}
          </p>
          <footer>{children}</footer>
        </section>
        <FigureList figures={figures} />
      </div>
      <RiderTileMap summary={summary} />
    </div>
  );
}
