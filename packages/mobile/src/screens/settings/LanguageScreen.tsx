// Chooses one of the nine languages, or the phone's own.

import { LOCALE_NAMES, LOCALES } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/common/Page';
import RadioCard from '../../components/common/RadioCard';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { changeLanguage } from '../../store/thunks/account';

export default function LanguageScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosenLocale = useAppSelector(state => state.preferences.locale);
  return (
    <Page title={t('settings.language')}>
      <RadioCard
        options={[
          { value: null, label: t('settings.phoneLanguage') },
          ...LOCALES.map(value => ({ value, label: LOCALE_NAMES[value] })),
        ]}
        selectedValue={chosenLocale}
        onSelect={locale => dispatch(changeLanguage(locale))}
      />
    </Page>
  );
}
