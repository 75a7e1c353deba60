// Offers account deletion, and opens its confirmation dialog.

import { Trash2 } from 'lucide-react';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ActionRow from '../common/ActionRow';
import Button from '../common/Button';
import Card from '../common/Card';
import CardHeader from '../common/CardHeader';
import DeleteAccountDialog from './DeleteAccountDialog';

export default function DeleteAccountCard(): ReactNode {
  const { t } = useTranslation();
  const dialogRef = useRef<HTMLDialogElement>(null);
  return (
    <Card>
      <ActionRow>
        <CardHeader
          icon={Trash2}
          tone="danger"
          title={t('account.deletion.title')}
          description={t('account.deletion.text')}
        />
        <Button
          variant="dangerOutline"
          onClick={() => dialogRef.current?.showModal()}
        >
          {t('account.deletion.title')}
        </Button>
      </ActionRow>
      <DeleteAccountDialog dialogRef={dialogRef} />
    </Card>
  );
}
