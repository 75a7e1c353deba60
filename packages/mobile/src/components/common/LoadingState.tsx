// What a page shows without data: a skeleton, or the failure with a retry.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/useErrorText';
import type { ErrorCode } from '../../services/api/apiError';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

interface LoadingStateProps {
  errorCode: ErrorCode | null;
  onRetry(): void;
}

export default function LoadingState({
  errorCode,
  onRetry,
}: LoadingStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (!errorCode) {
    return <Skeleton rowCount={5} />;
  }
  return (
    <EmptyState
      icon={errorCode === 'network' ? WifiOff : CircleAlert}
      title={t('common.loadFailed')}
      body={getErrorText(errorCode)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
