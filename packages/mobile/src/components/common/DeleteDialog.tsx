// Confirms a destructive action, runs it and shows its failure.

import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { AsyncAppThunk } from '../../store/types';
import Dialog from './Dialog';
import ErrorCallout from './ErrorCallout';

interface DeleteDialogProps {
  title: string;
  body: string;
  confirmLabel: string;
  deletion: AsyncAppThunk;
  onDeleted(): void;
  onDismiss(): void;
  children?: ReactNode;
}

export default function DeleteDialog({
  confirmLabel,
  deletion,
  onDeleted,
  children,
  ...dialogProps
}: DeleteDialogProps): ReactNode {
  const { runThunk, isPending, errorCode } = useAsyncAction();
  return (
    <Dialog
      {...dialogProps}
      icon={Trash2}
      action={{
        variant: 'danger',
        label: confirmLabel,
        isPending,
        onPress: () => runThunk(deletion, onDeleted),
      }}
    >
      {children}
      <ErrorCallout errorCode={errorCode} />
    </Dialog>
  );
}
