// Requests sign-in links, and remembers the last one that was sent.

import { SIGN_IN_RATE_WINDOW_MINUTES } from '@quadrello/shared';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRequestErrorKey } from '../helpers/errorMessages';
import { requestSignInLink } from '../services/auth';
import { getErrorCode } from '../services/requestError';

interface SentLink {
  email: string;
  sentAtMs: number;
}

export interface SignInLinkRequest {
  sentLink: SentLink | null;
  isSending: boolean;
  errorMessage: string | null;
  sendLink: (email: string) => void;
  resetRequest: () => void;
}

export function useSignInLinkRequest(): SignInLinkRequest {
  const { t, i18n } = useTranslation();
  const [sentLink, setSentLink] = useState<SentLink | null>(null);
  const mutation = useMutation({
    mutationFn: (email: string) => requestSignInLink(email, i18n.language),
    onSuccess: (_, email) => setSentLink({ email, sentAtMs: Date.now() }),
  });

  function describeError(error: Error): string {
    return getErrorCode(error) === 'rate_limited'
      ? t('signIn.rateLimited', { minutes: SIGN_IN_RATE_WINDOW_MINUTES })
      : t(getRequestErrorKey(error));
  }

  return {
    sentLink,
    isSending: mutation.isPending,
    errorMessage: mutation.error && describeError(mutation.error),
    sendLink: mutation.mutate,
    resetRequest: () => {
      setSentLink(null);
      mutation.reset();
    },
  };
}
