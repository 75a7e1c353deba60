// Says that a sign-in link cannot be used, and leads to the form for a new one.

import {
  SIGN_IN_LINK_LIFETIME_MINUTES,
  WEBSITE_PATHS,
} from '@quadrello/shared';
import { TimerOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonLink from '../common/ButtonLink';
import MessagePage from '../layout/MessagePage';

export default function LinkExpired(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessagePage
      scene="unclaimed"
      icon={TimerOff}
      title={t('webLink.expired.title')}
      description={t('webLink.expired.text', {
        minutes: SIGN_IN_LINK_LIFETIME_MINUTES,
      })}
    >
      <ButtonLink to={WEBSITE_PATHS.signInForm}>
        {t('webLink.expired.action')}
      </ButtonLink>
    </MessagePage>
  );
}
