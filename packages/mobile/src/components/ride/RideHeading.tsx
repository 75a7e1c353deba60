// A ride's date, times and title, with the button that renames it.

import type { Ride } from '@quadrello/shared';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRideTitle } from '../../helpers/rideTitle';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import RenameRideDialog from './RenameRideDialog';
import SheetTitle from './SheetTitle';

interface RideHeadingProps {
  ride: Pick<Ride, 'id' | 'title' | 'startedAt' | 'endedAt'>;
}

export default function RideHeading({ ride }: RideHeadingProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useAppSelector(state => state.device.localDate);
  const [isRenaming, setIsRenaming] = useState(false);
  const day =
    formats.getLocalDate(ride.startedAt) === today
      ? t('common.today')
      : formats.formatDate(ride.startedAt);
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <AppText variant="secondary" color="textSecondary">
          {`${day}, ${formats.formatTime(ride.startedAt)} – ${formats.formatTime(ride.endedAt)}`}
        </AppText>
        <SheetTitle title={getRideTitle(t, formats, ride)} />
      </View>
      <IconButton
        icon={Pencil}
        label={t('ride.rename')}
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <RenameRideDialog ride={ride} onClose={() => setIsRenaming(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-end' },
  texts: { flex: 1 },
});
