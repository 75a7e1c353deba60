// Shows and announces a failure in the rider's words.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useErrorText } from '../../hooks/useErrorText';
import type { ErrorCode } from '../../services/api/apiError';
import Callout from './Callout';

interface ErrorCalloutProps {
  /** Null shows nothing. */
  errorCode: ErrorCode | null;
  onRetry?(): void;
}

export default function ErrorCallout({
  errorCode,
  onRetry,
}: ErrorCalloutProps): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const text = errorCode ? getErrorText(errorCode) : undefined;
  useAnnouncement(text);
  if (!text) {
    return null;
  }
  return (
    <Callout
      text={text}
      tone="danger"
      icon={errorCode === 'network' ? WifiOff : CircleAlert}
      action={
        onRetry && {
          icon: RefreshCw,
          label: t('common.retry'),
          onPress: onRetry,
        }
      }
    />
  );
}
