// Starts the download of all rides as a ZIP of GPX files.

import { useMutation } from '@tanstack/react-query';
import { Download, FolderArchive } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadRideExport } from '../../services/account';
import ActionRow from '../common/ActionRow';
import Button from '../common/Button';
import Card from '../common/Card';
import CardHeader from '../common/CardHeader';
import Notice from '../common/Notice';
import RequestErrorNotice from '../common/RequestErrorNotice';

export default function RideExportCard(): ReactNode {
  const { t } = useTranslation();
  const download = useMutation({ mutationFn: downloadRideExport });
  return (
    <Card>
      <ActionRow>
        <CardHeader
          icon={FolderArchive}
          title={t('account.rideExport.title')}
          description={t('account.rideExport.text')}
        />
        <Button
          variant="secondary"
          icon={Download}
          isBusy={download.isPending}
          onClick={download.mutate}
        >
          {t('account.rideExport.action')}
        </Button>
      </ActionRow>
      {download.isSuccess && (
        <Notice tone="success">{t('account.rideExport.started')}</Notice>
      )}
      <RequestErrorNotice error={download.error} />
    </Card>
  );
}
