// Confirms that the sign-in link was sent, and offers to resend it after a delay.

import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@quadrello/shared';
import { Mail } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCountdown } from '../../hooks/useCountdown';
import type { SignInLinkRequest } from '../../hooks/useSignInLinkRequest';
import Button from '../common/Button';
import Notice from '../common/Notice';
import MessagePage from '../layout/MessagePage';
import styles from './LinkSent.module.css';

const RESEND_DELAY_S = 30;

interface LinkSentProps {
  email: string;
  request: SignInLinkRequest;
}

export default function LinkSent({ email, request }: LinkSentProps): ReactNode {
  const { t } = useTranslation();
  const remainingS = useCountdown(RESEND_DELAY_S);
  return (
    <MessagePage
      scene="claimed"
      icon={Mail}
      title={t('signIn.sent.title')}
      description={
        <>
          {t('signIn.sent.recipient')}
          <strong className={styles.email}>{email}</strong>
          {t('signIn.sent.validity', {
            minutes: SIGN_IN_LINK_LIFETIME_MINUTES,
          })}
        </>
      }
    >
      {request.errorMessage && (
        <Notice tone="danger">{request.errorMessage}</Notice>
      )}
      <Button
        variant="secondary"
        isDisabled={remainingS > 0}
        isBusy={request.isSending}
        onClick={() => request.sendLink(email)}
      >
        {remainingS > 0 ? (
          <span className={styles.countdown}>
            {t('signIn.sent.resendIn', { seconds: remainingS })}
          </span>
        ) : (
          t('signIn.sent.resend')
        )}
      </Button>
      <Button variant="outline" onClick={request.resetRequest}>
        {t('signIn.sent.changeEmail')}
      </Button>
    </MessagePage>
  );
}
