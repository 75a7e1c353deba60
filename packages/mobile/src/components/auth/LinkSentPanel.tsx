// Tells the rider to open the e-mail, and offers to send it again after a wait.

import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@quadrello/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTimeMs } from '../../hooks/useCurrentTime';
import { sendSignInLink } from '../../store/thunks/signIn';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ErrorCallout from '../common/ErrorCallout';

const RESEND_DELAY_S = 30;

interface LinkSentPanelProps {
  email: string;
  onChangeEmail(): void;
}

export default function LinkSentPanel({
  email,
  onChangeEmail,
}: LinkSentPanelProps): ReactNode {
  const { t } = useTranslation();
  const session = useAppSelector(state => state.session);
  const resend = useAsyncAction();
  const nowMs = useCurrentTimeMs();
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingS = RESEND_DELAY_S - Math.round((nowMs - sentAtMs) / 1000);
  useAnnouncement(t('signIn.linkSentTitle'));
  return (
    <>
      <AppText role="heading" variant="title">
        {t('signIn.linkSentTitle')}
      </AppText>
      <AppText color="textSecondary">
        {t('signIn.linkSentBody', {
          email: email.trim(),
          minutes: SIGN_IN_LINK_LIFETIME_MINUTES,
        })}
      </AppText>
      <ErrorCallout errorCode={session.errorCode ?? resend.errorCode} />
      <Button
        variant="neutral"
        label={
          remainingS > 0
            ? t('signIn.resendIn', { seconds: remainingS })
            : t('signIn.resend')
        }
        isDisabled={remainingS > 0}
        isPending={resend.isPending || session.status === 'opening'}
        onPress={() =>
          resend.runThunk(sendSignInLink(email), () => setSentAtMs(nowMs))
        }
      />
      <Button
        variant="text"
        size="regular"
        label={t('signIn.changeEmail')}
        onPress={onChangeEmail}
      />
    </>
  );
}
