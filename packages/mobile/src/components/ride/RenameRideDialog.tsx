// Edits the title of a ride. A failed save keeps the typed text.

import { MAX_TITLE_LENGTH, type Ride } from '@quadrello/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRideTitle } from '../../helpers/rideTitle';
import { useFormats } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { renameRide } from '../../store/thunks/rides';
import Dialog from '../common/Dialog';
import ErrorCallout from '../common/ErrorCallout';
import TextField from '../common/TextField';

interface RenameRideDialogProps {
  ride: Pick<Ride, 'id' | 'title' | 'startedAt'>;
  onClose(): void;
}

export default function RenameRideDialog({
  ride,
  onClose,
}: RenameRideDialogProps): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { runThunk, isPending, errorCode } = useAsyncAction();
  const [title, setTitle] = useState(ride.title);
  const submitTitle = (): Promise<void> =>
    runThunk(renameRide(ride.id, title.trim()), onClose);
  return (
    <Dialog
      title={t('ride.rename')}
      action={{ label: t('common.done'), isPending, onPress: submitTitle }}
      onDismiss={onClose}
    >
      <TextField
        autoFocus
        label={t('ride.titleLabel')}
        placeholder={getRideTitle(t, formats, { ...ride, title: '' })}
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        enterKeyHint="done"
        onChangeText={setTitle}
        onSubmitEditing={submitTitle}
      />
      <ErrorCallout errorCode={errorCode} />
    </Dialog>
  );
}
