// One ride in History: thumbnail, title, figures, upload state and new tiles.

import type { Ride } from '@quadrello/shared';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDuration } from '../../helpers/numberFormats';
import { getRideTitle } from '../../helpers/rideTitle';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { selectUploadPhase } from '../../store/selectors/uploads';
import { SPACING } from '../../theme/theme';
import AppIcon from '../common/AppIcon';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import ListRow from '../common/ListRow';
import RideThumbnail from '../drawings/RideThumbnail';

// Larger text needs the thumbnail's width.
const MAX_FONT_SCALE_WITH_THUMBNAIL = 1.5;

interface RideRowProps {
  ride: Ride;
}

export default function RideRow({ ride }: RideRowProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const today = useAppSelector(state => state.device.localDate);
  const uploadPhase = useAppSelector(state =>
    selectUploadPhase(state, ride.id)
  );

  const title = getRideTitle(t, formats, ride);
  const details = [
    formats.getLocalDate(ride.startedAt) === today
      ? t('common.today')
      : formats.formatDayOfMonth(ride.startedAt),
    formats.formatDistance(ride.distanceM).text,
    formatDuration(ride.durationS).text,
  ];
  const uploadText = uploadPhase && t(`upload.${uploadPhase}`);
  const uploadColor = uploadPhase === 'failed' ? 'danger' : 'accent';
  return (
    <ListRow
      aria-label={[
        title,
        ...details,
        t('tiles.newCount', { count: ride.newTileCount }),
        uploadText,
      ]
        .filter(Boolean)
        .join(', ')}
      leading={
        fontScale <= MAX_FONT_SCALE_WITH_THUMBNAIL && (
          <RideThumbnail polyline={ride.polyline} />
        )
      }
      title={title}
      maxTitleLines={2}
      subtitle={details.join(' · ')}
      trailing={
        <Badge
          tone={ride.newTileCount > 0 ? 'highlight' : 'neutral'}
          label={formats.formatIncrease(ride.newTileCount)}
        />
      }
      onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}
    >
      {uploadPhase && (
        <View style={styles.uploadState}>
          <AppIcon
            icon={uploadPhase === 'failed' ? CloudAlert : CloudUpload}
            color={uploadColor}
            size="s"
          />
          <AppText variant="secondary" color={uploadColor}>
            {uploadText}
          </AppText>
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  uploadState: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
