// Lets the rider override the browser's language.

import { LOCALE_NAMES, LOCALES } from '@quadrello/shared';
import { ChevronDown, Languages } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { selectLocale } from '../../i18n';
import styles from './LanguagePicker.module.css';

export default function LanguagePicker(): ReactNode {
  const { t, i18n } = useTranslation();
  return (
    <div className={styles.picker}>
      <Languages size={18} />
      <select
        aria-label={t('navigation.language')}
        value={i18n.language}
        onChange={event => selectLocale(event.target.value)}
      >
        {LOCALES.map(locale => (
          <option key={locale} value={locale} lang={locale}>
            {LOCALE_NAMES[locale]}
          </option>
        ))}
      </select>
      <ChevronDown size={18} />
    </div>
  );
}
