// The content of the home sheet for a selected tile.

import {
  getTileCoordinates,
  isTileInBlock,
  type TileId,
} from '@quadrello/shared';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatSquare } from '../../helpers/numberFormats';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { useTileClaim } from '../../hooks/useTileClaim';
import { selectNextSquare, selectSquare } from '../../store/selectors/tiles';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Callout from '../common/Callout';
import ErrorCallout from '../common/ErrorCallout';
import IconButton from '../common/IconButton';
import Skeleton from '../common/Skeleton';
import WrappingRow from '../common/WrappingRow';
import FirstRideCard from './FirstRideCard';

interface TilePanelProps {
  tileId: TileId;
  onClose(): void;
}

export default function TilePanel({
  tileId,
  onClose,
}: TilePanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormats();
  const square = useAppSelector(selectSquare);
  const nextSquare = useAppSelector(selectNextSquare);
  const claim = useTileClaim(tileId);
  const [x, y] = getTileCoordinates(tileId);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.texts}>
          <WrappingRow>
            <AppText role="heading" variant="heading">
              {t('tile.title', { x, y })}
            </AppText>
            {square && isTileInBlock(tileId, square) && (
              <Badge tone="accent" label={t('tile.inSquare')} />
            )}
          </WrappingRow>
          <AppText variant="secondary" color="textSecondary">
            {claim.status === 'claimed'
              ? t('tile.claimedAt', {
                  date: formatDate(claim.claimedAtMs),
                  time: formatTime(claim.claimedAtMs),
                })
              : t(`tile.status.${claim.status}`)}
          </AppText>
        </View>
        <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      </View>
      {claim.status === 'claimed' && <FirstRideCard ride={claim.ride} />}
      {claim.status === 'loading' &&
        (claim.errorCode ? (
          <ErrorCallout
            errorCode={claim.errorCode}
            onRetry={claim.reloadClaim}
          />
        ) : (
          <Skeleton rowCount={1} />
        ))}
      {claim.status === 'unclaimed' &&
        (nextSquare?.missingTileIds.includes(tileId) ? (
          <Callout
            tone="highlight"
            icon={SquareDashed}
            text={t('tile.neededFor', {
              square: formatSquare(nextSquare.size),
            })}
          />
        ) : (
          <Callout tone="neutral" text={t('tile.howToClaim')} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1 },
});
