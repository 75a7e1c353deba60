// A phone that shows the app's Record screen.

import { Pause, Square } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSquareSize } from '../../helpers/format';
import NewTileBanner from './NewTileBanner';
import styles from './PhoneDrawing.module.css';
import StreetMapDrawing from './StreetMapDrawing';

const DISTANCE_KM = 14.62;
const MISSING_TILE_COUNT = 1;
const NEXT_SQUARE_SIZE = 5;

export default function PhoneDrawing(): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <div className={styles.phone}>
      <StreetMapDrawing />
      <div className={styles.banner}>
        <NewTileBanner
          text={t('score.nextSquare', {
            count: MISSING_TILE_COUNT,
            square: formatSquareSize(NEXT_SQUARE_SIZE),
          })}
        />
      </div>
      <div className={styles.sheet}>
        <div className={styles.distance}>
          <b>{DISTANCE_KM.toLocaleString(i18n.language)}</b> km
        </div>
        <span className={styles.pause}>
          <Pause size="1.3em" />
        </span>
        <span className={styles.stop}>
          <Square size="1.2em" />
        </span>
      </div>
    </div>
  );
}
