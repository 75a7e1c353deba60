// An item of the History list: a month heading with its totals, or a ride.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useAppStore';
import type { HistoryItem } from '../../store/selectors/history';
import CardSegment from '../common/CardSegment';
import SectionHeading from '../common/SectionHeading';
import RideRow from './RideRow';

interface HistoryListItemProps {
  item: HistoryItem;
}

export default function HistoryListItem({
  item,
}: HistoryListItemProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatMonth } = useFormats();
  return item.type === 'month' ? (
    <SectionHeading
      title={formatMonth(item.month)}
      detail={`${formatDistance(item.distanceM, 0).text} · ${t('tiles.count', { count: item.newTileCount })}`}
    />
  ) : (
    <CardSegment isFirst={item.isFirstInMonth} isLast={item.isLastInMonth}>
      <RideRow ride={item.ride} />
    </CardSegment>
  );
}
