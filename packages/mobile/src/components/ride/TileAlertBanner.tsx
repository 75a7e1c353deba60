// The banner for a new tile or a completed square.

import Grid2x2Check from 'lucide-react-native/icons/grid-2x2-check';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSquare } from '../../helpers/numberFormats';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAutoDismiss } from '../../hooks/useAutoDismiss';
import { useNextSquareText } from '../../hooks/useNextSquareText';
import { tileAlertDismissed } from '../../store/slices/recording';
import Banner from '../common/Banner';

export default function TileAlertBanner(): ReactNode {
  const { t } = useTranslation();
  const alert = useAppSelector(state => state.recording.tileAlert);
  const body = useNextSquareText();
  useAutoDismiss(alert, tileAlertDismissed);
  if (!alert) {
    return null;
  }
  return alert.grownSquareSize ? (
    <Banner
      key={alert.tileId}
      variant="accent"
      icon={Trophy}
      title={t('alerts.squareGrown', {
        square: formatSquare(alert.grownSquareSize),
      })}
      body={body}
    />
  ) : (
    <Banner
      key={alert.tileId}
      variant="highlight"
      icon={Grid2x2Check}
      title={t('alerts.newTile')}
      body={body}
    />
  );
}
