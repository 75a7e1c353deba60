// Time, speed and new tiles of the current ride.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ActiveRide } from '../../helpers/activeRide';
import { formatStopwatch, UNKNOWN_VALUE } from '../../helpers/numberFormats';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import { selectRide } from '../../store/selectors/recording';
import {
  selectHasLoadedTiles,
  selectRideNewTileIds,
} from '../../store/selectors/tiles';
import Figure from '../common/Figure';
import WrappingRow from '../common/WrappingRow';

interface LiveFiguresProps {
  /** Adds the distance, and labels figures with their units to make room. */
  isCompact?: boolean;
}

/** Keeps the stopwatch running between two fixes. */
function getElapsedMs(
  { totals, lastFixAtMs }: ActiveRide,
  nowMs: number
): number {
  const sinceLastFixMs = totals.isSegmentOpen ? nowMs - lastFixAtMs : 0;
  return totals.durationMs + Math.max(0, sinceLastFixMs);
}

export default function LiveFigures({
  isCompact,
}: LiveFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatIncrease, formatSpeed } = useFormats();
  const nowMs = useCurrentTimeMs();
  const ride = useAppSelector(selectRide);
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const newTileCount = useAppSelector(selectRideNewTileIds).length;
  const distance = formatDistance(ride?.totals.distanceM ?? 0);
  const speed = formatSpeed(ride?.speedMps ?? 0);
  return (
    <WrappingRow>
      {isCompact && <Figure label={distance.unit} value={distance.value} />}
      <Figure
        label={t('figures.time')}
        value={formatStopwatch(ride ? getElapsedMs(ride, nowMs) : 0)}
      />
      {isCompact ? (
        <Figure label={speed.unit} value={speed.value} />
      ) : (
        <Figure label={t('figures.speed')} {...speed} />
      )}
      <Figure
        label={t('figures.newTiles')}
        value={hasLoadedTiles ? formatIncrease(newTileCount) : UNKNOWN_VALUE}
        color={newTileCount > 0 ? 'highlightText' : 'textPrimary'}
      />
    </WrappingRow>
  );
}
