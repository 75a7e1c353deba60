// Confirms that the account was deleted.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonLink from '../components/common/ButtonLink';
import MessagePage from '../components/layout/MessagePage';

export default function AccountDeletedPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessagePage
      scene="empty"
      icon={Check}
      title={t('deleted.title')}
      description={t('deleted.text')}
    >
      <ButtonLink to={WEBSITE_PATHS.home}>{t('common.home')}</ButtonLink>
    </MessagePage>
  );
}
