// The privacy link and the language picker.

import { WEBSITE_PATHS } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import LanguagePicker from './LanguagePicker';
import styles from './SiteFooter.module.css';

export default function SiteFooter(): ReactNode {
  const { t } = useTranslation();
  return (
    <footer className={styles.footer}>
      <p>
        {t('navigation.noTracking')}
        <Link to={WEBSITE_PATHS.privacy}>{t('privacy.title')}</Link>
      </p>
      <LanguagePicker />
    </footer>
  );
}
