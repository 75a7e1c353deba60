// Counts the saved rides that the server does not have yet.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import Callout from '../common/Callout';

export default function PendingUploadsCallout(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rides = useAppSelector(state => state.uploads.rides);
  if (rides.length === 0) {
    return null;
  }
  const failedCount = rides.filter(
    ride => ride.uploadStatus.rejectionCode
  ).length;
  const action = {
    icon: ChevronRight,
    label: t('home.showUploads'),
    onPress: () => navigation.navigate('History'),
  };
  return failedCount > 0 ? (
    <Callout
      tone="danger"
      icon={CloudAlert}
      text={t('home.failedUploads', { count: failedCount })}
      action={action}
    />
  ) : (
    <Callout
      icon={CloudUpload}
      text={t('home.pendingUploads', { count: rides.length })}
      action={action}
    />
  );
}
