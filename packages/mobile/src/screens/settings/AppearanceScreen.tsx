// Chooses the light or dark theme, or the system's.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/common/Page';
import RadioCard from '../../components/common/RadioCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import {
  APPEARANCES,
  preferencesChanged,
} from '../../store/slices/preferences';

export default function AppearanceScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedAppearance = useAppSelector(
    state => state.preferences.appearance
  );
  return (
    <Page title={t('settings.appearance')}>
      <RadioCard
        options={APPEARANCES.map(value => ({
          value,
          label: t(`appearance.${value}`),
        }))}
        selectedValue={selectedAppearance}
        onSelect={appearance => dispatch(preferencesChanged({ appearance }))}
      />
    </Page>
  );
}
