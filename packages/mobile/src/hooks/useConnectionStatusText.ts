// The sentence that describes the state of a platform connection.

import type { Connection } from '@quadrello/shared';
import { useTranslation } from 'react-i18next';
import { useAppSelector, useFormats } from './useAppStore';

export function useConnectionStatusText(
  connection: Connection | undefined
): string {
  const { t } = useTranslation();
  const { formatDate, formatTime, getLocalDate } = useFormats();
  const today = useAppSelector(state => state.device.localDate);
  if (!connection) {
    return t('connections.offer');
  }
  const { state, lastSyncAt } = connection;
  if (state !== 'connected' || !lastSyncAt) {
    return t(`connections.state.${state}`);
  }
  return getLocalDate(lastSyncAt) === today
    ? t('connections.syncedToday', { time: formatTime(lastSyncAt) })
    : t('connections.syncedOn', { date: formatDate(lastSyncAt) });
}
