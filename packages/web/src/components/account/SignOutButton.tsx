// Signs this browser out, even when the server cannot be reached.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { useMutation } from '@tanstack/react-query';
import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useEndSession } from '../../hooks/useSession';
import { deleteSession } from '../../services/auth';
import Button from '../common/Button';

export default function SignOutButton(): ReactNode {
  const { t } = useTranslation();
  const endSession = useEndSession();
  const signOut = useMutation({
    mutationFn: deleteSession,
    onSettled: () => endSession(WEBSITE_PATHS.home),
  });
  return (
    <Button
      variant="outline"
      icon={LogOut}
      isBusy={signOut.isPending}
      onClick={signOut.mutate}
    >
      {t('account.signOut')}
    </Button>
  );
}
