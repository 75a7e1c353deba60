// Exchanges a sign-in link's token for a session. Only a button press uses the
// token, because mail scanners open links and run their scripts.

import { useMutation } from '@tanstack/react-query';
import { LogIn } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { verifySignInLink } from '../../services/auth';
import { getErrorCode } from '../../services/requestError';
import { getReturnPath, saveSessionToken } from '../../services/session';
import Button from '../common/Button';
import RequestErrorNotice from '../common/RequestErrorNotice';
import MessagePage from '../layout/MessagePage';
import LinkExpired from './LinkExpired';

interface LinkConfirmationProps {
  token: string;
}

export default function LinkConfirmation({
  token,
}: LinkConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { mutate, isPending, error } = useMutation({
    mutationFn: verifySignInLink,
    onSuccess: async ({ sessionToken }) => {
      saveSessionToken(sessionToken);
      await navigate(getReturnPath(), { replace: true });
    },
  });

  if (error && getErrorCode(error) === 'invalid_link') {
    return <LinkExpired />;
  }
  return (
    <MessagePage
      scene="claimed"
      icon={LogIn}
      title={t('webLink.title')}
      description={t('webLink.text')}
    >
      <RequestErrorNotice error={error} />
      <Button isBusy={isPending} onClick={() => mutate(token)}>
        {t('webLink.action')}
      </Button>
    </MessagePage>
  );
}
