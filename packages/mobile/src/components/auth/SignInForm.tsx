// The e-mail field and the two ways to sign in.

import { emailSchema } from '@quadrello/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { sendSignInLink, signInWithGoogle } from '../../store/thunks/signIn';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Callout from '../common/Callout';
import ErrorCallout from '../common/ErrorCallout';
import TextField from '../common/TextField';
import GoogleButton from './GoogleButton';

interface SignInFormProps {
  email: string;
  onEmailChange(email: string): void;
  onLinkSent(): void;
}

export default function SignInForm({
  email,
  onEmailChange,
  onLinkSent,
}: SignInFormProps): ReactNode {
  const { t } = useTranslation();
  const { googleSignIn } = useServices();
  const dispatch = useAppDispatch();
  const { status, errorCode, signOutReason } = useAppSelector(
    state => state.session
  );
  const linkRequest = useAsyncAction();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = emailSchema.safeParse(email).success;
  const isSigningIn = status === 'opening';

  function submitForm(): void {
    setWasSubmitted(true);
    if (isValid) {
      void linkRequest.runThunk(sendSignInLink(email), onLinkSent);
    }
  }

  return (
    <>
      <AppText role="heading" variant="title">
        {t('signIn.headline')}
      </AppText>
      <AppText color="textSecondary">{t('signIn.tagline')}</AppText>
      {signOutReason && signOutReason !== 'requested' && (
        <Callout text={t(`signIn.signedOut.${signOutReason}`)} />
      )}
      <ErrorCallout errorCode={errorCode ?? linkRequest.errorCode} />
      <TextField
        label={t('signIn.email')}
        placeholder={t('signIn.emailExample')}
        value={email}
        error={wasSubmitted && !isValid ? t('signIn.invalidEmail') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onChangeText={onEmailChange}
        onSubmitEditing={submitForm}
      />
      <Button
        label={t(isSigningIn ? 'signIn.signingIn' : 'signIn.sendLink')}
        isPending={linkRequest.isPending || isSigningIn}
        onPress={submitForm}
      />
      {googleSignIn.isConfigured && (
        <GoogleButton
          isDisabled={isSigningIn}
          onPress={() => dispatch(signInWithGoogle())}
        />
      )}
    </>
  );
}
