// The landing page of the app's sign-in link, shown when the app did not
// intercept it. The page only passes the token on; the app uses it.

import { APP_LINKS } from '@quadrello/shared';
import { Smartphone, Unlink } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonLink from '../components/common/ButtonLink';
import MessagePage from '../components/layout/MessagePage';
import { IS_TOUCH_DEVICE } from '../helpers/device';
import { useLinkToken } from '../hooks/useLinkToken';

export default function AppLinkPage(): ReactNode {
  const { t } = useTranslation();
  const token = useLinkToken();

  if (!token) {
    return (
      <MessagePage
        scene="unclaimed"
        icon={Unlink}
        title={t('appLink.incomplete.title')}
        description={t('appLink.incomplete.text')}
      />
    );
  }
  if (!IS_TOUCH_DEVICE) {
    return (
      <MessagePage
        scene="claimed"
        icon={Smartphone}
        title={t('appLink.computer.title')}
        description={t('appLink.computer.text')}
      />
    );
  }
  return (
    <MessagePage
      scene="claimed"
      icon={Smartphone}
      title={t('appLink.phone.title')}
      description={t('appLink.phone.text')}
    >
      <ButtonLink to={`${APP_LINKS.signIn}#${new URLSearchParams({ token })}`}>
        {t('appLink.phone.action')}
      </ButtonLink>
      <small>{t('appLink.phone.hint')}</small>
    </MessagePage>
  );
}
