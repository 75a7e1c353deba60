// Chooses kilometres or miles.

import { DISTANCE_UNITS } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/common/Page';
import RadioCard from '../../components/common/RadioCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectDistanceUnit } from '../../store/selectors/settings';
import { preferencesChanged } from '../../store/slices/preferences';

export default function UnitsScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedUnit = useAppSelector(selectDistanceUnit);
  return (
    <Page title={t('settings.units')}>
      <RadioCard
        options={DISTANCE_UNITS.map(value => ({
          value,
          label: t(`units.${value}`),
        }))}
        selectedValue={selectedUnit}
        onSelect={distanceUnit =>
          dispatch(preferencesChanged({ distanceUnit }))
        }
      />
    </Page>
  );
}
