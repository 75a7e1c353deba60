// The main privacy facts, with a link to the privacy page.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { Download, HeartPulse, LocateFixed } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonLink from '../common/ButtonLink';
import FeatureList from './FeatureList';
import styles from './PrivacySummary.module.css';
import SectionHeading from './SectionHeading';

const FACTS = [
  { id: 'location', icon: LocateFixed },
  { id: 'health', icon: HeartPulse },
  { id: 'control', icon: Download },
] as const;

export default function PrivacySummary(): ReactNode {
  const { t } = useTranslation();
  return (
    <section className={styles.section}>
      <SectionHeading
        title={t('home.privacy.title')}
        text={t('home.privacy.text')}
      />
      <FeatureList
        features={FACTS.map(({ id, icon }) => ({
          icon,
          title: t(`home.privacy.${id}.title`),
          text: t(`home.privacy.${id}.text`),
        }))}
      />
      <ButtonLink to={WEBSITE_PATHS.privacy} variant="outline">
        {t('home.privacy.action')}
      </ButtonLink>
    </section>
  );
}
