// The switches for heart-rate upload and for what goes to the health store.

import type { HealthSaveField } from '@quadrello/shared';
import Activity from 'lucide-react-native/icons/activity';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { HealthAccess } from '../../services/device';
import { selectAccountSettings } from '../../store/selectors/settings';
import {
  changeSettings,
  disableHealthField,
  enableHealthField,
} from '../../store/thunks/account';
import { reportError } from '../../store/thunks/failures';
import { ICON_SIZES } from '../../theme/theme';
import AppIcon from '../common/AppIcon';
import Card from '../common/Card';
import Dialog from '../common/Dialog';
import SwitchRow from '../common/SwitchRow';

const OPTIONAL_FIELDS = ['route', 'heartRate', 'calories'] as const;

export default function HealthSettings(): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const dispatch = useAppDispatch();
  const { hrUploadAllowed, healthSaveFields } = useAppSelector(
    selectAccountSettings
  );
  const [access, setAccess] = useState<HealthAccess | null>(null);
  const store = healthStore.displayName;
  const isSavingOn = healthSaveFields.includes('workout');

  function toggleField(field: HealthSaveField, isOn: boolean): void {
    if (isOn) {
      dispatch(enableHealthField(field)).then(setAccess, error =>
        dispatch(reportError(error))
      );
    } else {
      dispatch(disableHealthField(field));
    }
  }

  function openHealthStore(): void {
    setAccess(null);
    void healthStore.openSettings();
  }

  return (
    <>
      <Card>
        <SwitchRow
          leading={<AppIcon icon={HeartPulse} color="textSecondary" />}
          title={t('health.uploadHeartRate')}
          subtitle={t(
            hrUploadAllowed
              ? 'health.uploadHeartRateOn'
              : 'health.uploadHeartRateOff'
          )}
          isOn={hrUploadAllowed}
          onChange={isOn => dispatch(changeSettings({ hrUploadAllowed: isOn }))}
        />
        <SwitchRow
          leading={<AppIcon icon={Activity} color="textSecondary" />}
          title={t('health.saveRides', { store })}
          isOn={isSavingOn}
          onChange={isOn => toggleField('workout', isOn)}
        />
        {isSavingOn &&
          OPTIONAL_FIELDS.map(field => (
            <SwitchRow
              key={field}
              leading={<View style={styles.indent} />}
              title={t(`health.fields.${field}.title`)}
              subtitle={t(`health.fields.${field}.body`)}
              isOn={healthSaveFields.includes(field)}
              onChange={isOn => toggleField(field, isOn)}
            />
          ))}
      </Card>
      {access && access !== 'granted' && (
        <Dialog
          icon={Activity}
          title={t('health.noAccessTitle', { store })}
          body={t(`health.problems.${access}`, { store })}
          action={
            access === 'denied'
              ? { label: t('health.open', { store }), onPress: openHealthStore }
              : undefined
          }
          dismissLabel={t('common.close')}
          onDismiss={() => setAccess(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  indent: { width: ICON_SIZES.m },
});
