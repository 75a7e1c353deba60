// Distance, time and average speed of a finished ride.

import type { Ride } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDuration } from '../../helpers/numberFormats';
import { useFormats } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/theme';
import Figure from '../common/Figure';
import WrappingRow from '../common/WrappingRow';

interface RideFiguresProps {
  ride: Pick<Ride, 'distanceM' | 'durationS'>;
}

export default function RideFigures({
  ride: { distanceM, durationS },
}: RideFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatSpeed } = useFormats();
  return (
    <WrappingRow style={styles.figures}>
      <Figure label={t('figures.distance')} {...formatDistance(distanceM, 2)} />
      <Figure label={t('figures.time')} {...formatDuration(durationS)} />
      <Figure
        label={t('figures.average')}
        {...formatSpeed(distanceM / Math.max(1, durationS))}
      />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  figures: { paddingVertical: SPACING.xs },
});
