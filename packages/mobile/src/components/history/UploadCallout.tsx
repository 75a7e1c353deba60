// The upload state of an unsent ride, with the reason for a refusal and a retry.

import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useErrorText } from '../../hooks/useErrorText';
import {
  selectUnsentRide,
  selectUploadPhase,
} from '../../store/selectors/uploads';
import { retryUpload } from '../../store/thunks/uploads';
import Button from '../common/Button';
import Callout from '../common/Callout';

interface UploadCalloutProps {
  rideId: string;
}

export default function UploadCallout({
  rideId,
}: UploadCalloutProps): ReactNode {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const ride = useAppSelector(state => selectUnsentRide(state, rideId));
  const phase = useAppSelector(state => selectUploadPhase(state, rideId));
  const rejectionCode = ride?.uploadStatus.rejectionCode;
  if (!rejectionCode) {
    return phase && <Callout icon={CloudUpload} text={t(`upload.${phase}`)} />;
  }
  const reason =
    rejectionCode === 'too_large'
      ? t('upload.tooLarge')
      : getErrorText(rejectionCode);
  return (
    <>
      <Callout
        tone="danger"
        icon={CloudAlert}
        text={`${t('upload.refused')} ${reason}`}
      />
      <Button
        size="regular"
        label={t('common.retry')}
        onPress={() => dispatch(retryUpload(ride))}
      />
    </>
  );
}
