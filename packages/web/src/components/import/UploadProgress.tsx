// A running upload, with its cancel button.

import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatFileSize } from '../../helpers/format';
import Button from '../common/Button';
import ProgressCard from './ProgressCard';

interface UploadProgressProps {
  file: File;
  sentFraction: number;
  onCancel: () => void;
}

export default function UploadProgress({
  file,
  sentFraction,
  onCancel,
}: UploadProgressProps): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <ProgressCard
      icon={Upload}
      title={t('import.uploading.title')}
      fileName={file.name}
      fraction={sentFraction}
      status={t('import.uploading.status', {
        sent: formatFileSize(file.size * sentFraction, i18n.language),
        total: formatFileSize(file.size, i18n.language),
      })}
    >
      <p>{t('import.uploading.hint')}</p>
      <Button variant="outline" onClick={onCancel}>
        {t('common.cancel')}
      </Button>
    </ProgressCard>
  );
}
