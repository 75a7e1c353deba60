// The home page's headline, main actions and animated drawing.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonLink from '../common/ButtonLink';
import { RULES_SECTION_ID } from './GameRules';
import styles from './Hero.module.css';
import HeroDrawing from './HeroDrawing';

export default function Hero(): ReactNode {
  const { t } = useTranslation();
  return (
    <section className={styles.hero}>
      <div className={styles.content}>
        <div className={styles.text}>
          <h1>
            {t('home.hero.ride')} <span>{t('home.hero.grow')}</span>
          </h1>
          <p>{t('home.hero.text')}</p>
          <div className={styles.actions}>
            <ButtonLink to={WEBSITE_PATHS.archiveImport} icon={Upload}>
              {t('import.title')}
            </ButtonLink>
            <ButtonLink to={`#${RULES_SECTION_ID}`} variant="outline">
              {t('home.hero.rules')}
            </ButtonLink>
          </div>
          <small>{t('home.hero.platforms')}</small>
        </div>
        <HeroDrawing />
      </div>
    </section>
  );
}
