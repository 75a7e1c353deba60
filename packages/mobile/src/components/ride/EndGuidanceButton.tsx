// Stops following the route, after a confirmation. The ride continues.

import RouteOff from 'lucide-react-native/icons/route-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useAppStore';
import { closeRoute } from '../../store/thunks/routes';
import Dialog from '../common/Dialog';
import IconButton from '../common/IconButton';

export default function EndGuidanceButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        variant="floating"
        icon={RouteOff}
        label={t('guidance.end')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={RouteOff}
          title={t('guidance.endTitle')}
          body={t('guidance.endBody')}
          action={{
            label: t('guidance.end'),
            onPress: () => dispatch(closeRoute()),
          }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
