// The page of every unknown path.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { MapPinOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonLink from '../components/common/ButtonLink';
import MessagePage from '../components/layout/MessagePage';

export default function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessagePage
      scene="unclaimed"
      icon={MapPinOff}
      title={t('notFound.title')}
      description={t('notFound.text')}
    >
      <ButtonLink to={WEBSITE_PATHS.home}>{t('common.home')}</ButtonLink>
    </MessagePage>
  );
}
