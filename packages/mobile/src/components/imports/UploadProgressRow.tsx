// A file that is being sent to the server.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../common/ListRow';
import ProgressBar from '../common/ProgressBar';

interface UploadProgressRowProps {
  fileName: string;
  sentFraction: number;
}

export default function UploadProgressRow({
  fileName,
  sentFraction,
}: UploadProgressRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow title={fileName} subtitle={t('upload.sending')}>
      <ProgressBar label={fileName} fraction={sentFraction} />
    </ListRow>
  );
}
