// The icon, colour and text of each kind of notice.

import { PLATFORM_NAMES } from '@quadrello/shared';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import type { BannerProps } from '../components/common/Banner';
import type { Notice } from '../store/slices/notices';
import { useErrorText } from './useErrorText';
import { useImportJobText } from './useImportJobText';

const SUCCESS = { variant: 'dark', icon: CircleCheck } as const;
const INFORMATION = { variant: 'dark', icon: Info } as const;
const FAILURE = { variant: 'danger', icon: CircleAlert } as const;

export function useNoticeContent(notice: Notice | null): BannerProps | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { getJobTitle, getJobStatus } = useImportJobText();

  switch (notice?.kind) {
    case undefined:
      return null;
    case 'rideSaved':
      return { ...SUCCESS, title: t('notices.rideSaved') };
    case 'rideTooShort':
      return {
        ...INFORMATION,
        title: t('notices.rideTooShort'),
        body: t('notices.rideMinimum'),
      };
    case 'storageFailed':
      return {
        ...FAILURE,
        title: t('notices.storageFailed'),
        body: t('warnings.writeFailed.body'),
      };
    case 'recordingUnavailable':
      return { ...FAILURE, title: t('notices.recordingUnavailable') };
    case 'error':
      return { ...FAILURE, title: getErrorText(notice.errorCode) };
    case 'connected':
      return {
        ...SUCCESS,
        title: t('notices.connected', {
          platform: PLATFORM_NAMES[notice.platform],
        }),
      };
    case 'connectionDeclined':
      return {
        ...INFORMATION,
        title: t('notices.connectionDeclined', {
          platform: PLATFORM_NAMES[notice.platform],
        }),
      };
    case 'connectionRevoked':
      return {
        ...INFORMATION,
        title: t('connections.removedRides', {
          count: notice.removedRideCount,
          platform: PLATFORM_NAMES[notice.platform],
        }),
        body: t('notices.seeImport'),
      };
    case 'importFinished': {
      const body = `${getJobTitle(notice.job)}: ${getJobStatus(notice.job)}`;
      return notice.job.state === 'failed'
        ? { ...FAILURE, title: t('notices.importFailed'), body }
        : { ...SUCCESS, title: t('notices.importFinished'), body };
    }
  }
}
