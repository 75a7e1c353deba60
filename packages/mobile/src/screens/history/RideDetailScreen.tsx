// One saved ride: its track, new tiles and figures, with Rename and Delete.

import { PLATFORM_NAMES } from '@quadrello/shared';
import Grid2x2Check from 'lucide-react-native/icons/grid-2x2-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import DeleteDialog from '../../components/common/DeleteDialog';
import ErrorCallout from '../../components/common/ErrorCallout';
import LoadingState from '../../components/common/LoadingState';
import Page from '../../components/common/Page';
import StaleDataCallout from '../../components/common/StaleDataCallout';
import WrappingRow from '../../components/common/WrappingRow';
import UploadCallout from '../../components/history/UploadCallout';
import MapBackButton from '../../components/map/MapBackButton';
import RideFigures from '../../components/ride/RideFigures';
import RideHeading from '../../components/ride/RideHeading';
import RideMapPage from '../../components/ride/RideMapPage';
import { useRideDetail } from '../../hooks/useRideDetail';
import type { ScreenProps } from '../../navigation/types';
import { deleteSavedRide } from '../../store/thunks/rides';
import { SPACING } from '../../theme/theme';

export default function RideDetailScreen({
  navigation,
  route,
}: ScreenProps<'RideDetail'>): ReactNode {
  const { t } = useTranslation();
  const { detail, errorCode, reloadDetail } = useRideDetail(
    route.params.rideId
  );
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  if (!detail) {
    return (
      <Page title={t('ride.title')}>
        <LoadingState errorCode={errorCode} onRetry={reloadDetail} />
      </Page>
    );
  }
  const { ride, lineParts, newTileIds } = detail;
  return (
    <RideMapPage
      lineParts={lineParts}
      newTileIds={newTileIds}
      header={<MapBackButton />}
    >
      <RideHeading ride={ride} />
      <WrappingRow style={styles.badges}>
        {ride.newTileCount > 0 ? (
          <Badge
            tone="highlight"
            icon={Grid2x2Check}
            label={t('tiles.newCount', { count: ride.newTileCount })}
          />
        ) : (
          <Badge tone="neutral" label={t('tiles.noNew')} />
        )}
        <Badge
          tone="neutral"
          label={
            ride.platform
              ? PLATFORM_NAMES[ride.platform]
              : t(`ride.sources.${ride.source}`)
          }
        />
      </WrappingRow>
      <RideFigures ride={ride} />
      <UploadCallout rideId={ride.id} />
      {errorCode === 'not_found' ? (
        <ErrorCallout errorCode={errorCode} />
      ) : (
        errorCode && <StaleDataCallout onRetry={reloadDetail} />
      )}
      <Button
        variant="dangerNeutral"
        size="regular"
        icon={Trash2}
        label={t('ride.delete')}
        onPress={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t('ride.deleteTitle')}
          body={t('ride.deleteBody')}
          confirmLabel={t('common.delete')}
          deletion={deleteSavedRide(ride.id)}
          onDeleted={() => {
            setIsConfirmingDeletion(false);
            navigation.goBack();
          }}
          onDismiss={() => setIsConfirmingDeletion(false)}
        />
      )}
    </RideMapPage>
  );
}

const styles = StyleSheet.create({
  badges: { justifyContent: 'flex-start', columnGap: SPACING.s },
});
