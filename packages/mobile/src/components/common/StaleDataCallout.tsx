// Tells the rider that a screen shows the device's copy of server data.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Callout from './Callout';

interface StaleDataCalloutProps {
  onRetry(): void;
}

export default function StaleDataCallout({
  onRetry,
}: StaleDataCalloutProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Callout
      icon={CloudOff}
      text={t('common.staleData')}
      action={{ icon: RefreshCw, label: t('common.retry'), onPress: onRetry }}
    />
  );
}
