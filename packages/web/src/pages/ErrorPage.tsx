// Replaces a page that threw while rendering.

import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button';
import MessagePage from '../components/layout/MessagePage';

export default function ErrorPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessagePage
      scene="unclaimed"
      icon={CircleAlert}
      title={t('errors.pageTitle')}
      description={t('errors.server')}
    >
      <Button onClick={() => window.location.reload()}>
        {t('common.retry')}
      </Button>
    </MessagePage>
  );
}
