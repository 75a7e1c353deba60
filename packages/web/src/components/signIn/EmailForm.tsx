// Asks for the e-mail address that the sign-in link goes to.

import { emailSchema } from '@quadrello/shared';
import { Bike } from 'lucide-react';
import { useState, type ReactNode, type SyntheticEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignInLinkRequest } from '../../hooks/useSignInLinkRequest';
import { isSessionRevoked } from '../../services/session';
import Button from '../common/Button';
import Notice from '../common/Notice';
import TextField from '../common/TextField';
import MessagePage from '../layout/MessagePage';

interface EmailFormProps {
  email: string;
  onEmailChange: (email: string) => void;
  request: SignInLinkRequest;
}

export default function EmailForm({
  email,
  onEmailChange,
  request,
}: EmailFormProps): ReactNode {
  const { t } = useTranslation();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const parsedEmail = emailSchema.safeParse(email);

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    setWasSubmitted(true);
    if (parsedEmail.success) {
      request.sendLink(parsedEmail.data);
    }
  }

  return (
    <MessagePage
      scene="claimed"
      icon={Bike}
      title={t('signIn.title')}
      description={t('signIn.text')}
    >
      {isSessionRevoked() && (
        <Notice tone="highlight">{t('signIn.sessionEnded')}</Notice>
      )}
      <form noValidate onSubmit={handleSubmit}>
        <TextField
          label={t('signIn.email')}
          type="email"
          name="email"
          autoComplete="email"
          value={email}
          onChange={event => onEmailChange(event.target.value)}
          errorMessage={
            wasSubmitted && !parsedEmail.success
              ? t('signIn.invalidEmail')
              : undefined
          }
        />
        {request.errorMessage && (
          <Notice tone="danger">{request.errorMessage}</Notice>
        )}
        <Button type="submit" isBusy={request.isSending}>
          {t('signIn.send')}
        </Button>
      </form>
      <small>{t('signIn.googleHint')}</small>
    </MessagePage>
  );
}
