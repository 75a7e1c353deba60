// The logo and the main navigation.

import { WEBSITE_PATHS } from '@quadrello/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, NavLink } from 'react-router';
import { useSessionToken } from '../../hooks/useSession';
import styles from './SiteHeader.module.css';

export default function SiteHeader(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useSessionToken() !== null;
  return (
    <header className={styles.header}>
      <div className={styles.content}>
        <Link to={WEBSITE_PATHS.home} className={styles.brand}>
          <img src="/logo.svg" alt="" width={36} height={36} />
          Quadrello
          <small>{t('navigation.beta')}</small>
        </Link>
        <nav className={styles.navigation}>
          {isSignedIn ? (
            <>
              <NavLink to={WEBSITE_PATHS.archiveImport}>
                {t('navigation.import')}
              </NavLink>
              <NavLink to={WEBSITE_PATHS.account}>
                {t('navigation.account')}
              </NavLink>
            </>
          ) : (
            <Link to={WEBSITE_PATHS.signInForm} className={styles.signIn}>
              {t('signIn.title')}
            </Link>
          )}
        </nav>
      </div>
    </header>
  );
}
