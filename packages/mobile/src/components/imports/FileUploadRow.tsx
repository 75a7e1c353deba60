// A file that has no import job: on its way, or refused with a reason.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useErrorText } from '../../hooks/useErrorText';
import type { ActivityFileUpload } from '../../store/slices/fileUploads';
import { sendActivityFile } from '../../store/thunks/imports';
import AppIcon from '../common/AppIcon';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import UploadProgressRow from './UploadProgressRow';

interface FileUploadRowProps {
  upload: ActivityFileUpload;
}

export default function FileUploadRow({
  upload,
}: FileUploadRowProps): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const { file, sentFraction, errorCode } = upload;
  if (!errorCode) {
    return (
      <UploadProgressRow fileName={file.name} sentFraction={sentFraction} />
    );
  }
  const canRetry = errorCode === 'network' || errorCode === 'unavailable';
  return (
    <ListRow
      title={file.name}
      subtitle={getErrorText(errorCode)}
      trailing={
        canRetry ? (
          <IconButton
            icon={RefreshCw}
            label={t('common.retry')}
            onPress={() => dispatch(sendActivityFile(upload))}
          />
        ) : (
          <AppIcon icon={CircleAlert} color="danger" size="l" />
        )
      }
    />
  );
}
