// Deletes the account once the rider has typed the confirmation keyword.

import { ACCOUNT_DELETION_KEYWORD, WEBSITE_PATHS } from '@quadrello/shared';
import { useMutation } from '@tanstack/react-query';
import { Trash2 } from 'lucide-react';
import {
  useId,
  useState,
  type ReactNode,
  type RefObject,
  type SyntheticEvent,
} from 'react';
import { useTranslation } from 'react-i18next';
import { useEndSession } from '../../hooks/useSession';
import { deleteAccount } from '../../services/account';
import Button from '../common/Button';
import IconBadge from '../common/IconBadge';
import RequestErrorNotice from '../common/RequestErrorNotice';
import TextField from '../common/TextField';
import styles from './DeleteAccountDialog.module.css';

interface DeleteAccountDialogProps {
  dialogRef: RefObject<HTMLDialogElement | null>;
}

export default function DeleteAccountDialog({
  dialogRef,
}: DeleteAccountDialogProps): ReactNode {
  const { t } = useTranslation();
  const titleId = useId();
  const [confirmation, setConfirmation] = useState('');
  const endSession = useEndSession();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => endSession(WEBSITE_PATHS.accountDeleted),
  });

  function handleSubmit(event: SyntheticEvent): void {
    event.preventDefault();
    deletion.mutate();
  }

  return (
    <dialog
      ref={dialogRef}
      aria-labelledby={titleId}
      className={styles.dialog}
      onClose={() => setConfirmation('')}
    >
      <form onSubmit={handleSubmit}>
        <IconBadge icon={Trash2} tone="danger" />
        <h2 id={titleId}>{t('account.deletion.question')}</h2>
        <p>{t('account.deletion.warning')}</p>
        <TextField
          label={t('account.deletion.prompt', {
            keyword: ACCOUNT_DELETION_KEYWORD,
          })}
          autoCapitalize="characters"
          autoComplete="off"
          spellCheck={false}
          value={confirmation}
          onChange={event => setConfirmation(event.target.value)}
        />
        <RequestErrorNotice error={deletion.error} />
        <footer>
          <Button
            variant="outline"
            isDisabled={deletion.isPending}
            onClick={() => dialogRef.current?.close()}
          >
            {t('common.cancel')}
          </Button>
          <Button
            type="submit"
            variant="danger"
            isDisabled={confirmation.trim() !== ACCOUNT_DELETION_KEYWORD}
            isBusy={deletion.isPending}
          >
            {t('account.deletion.confirm')}
          </Button>
        </footer>
      </form>
    </dialog>
  );
}
