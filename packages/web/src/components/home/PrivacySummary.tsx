// The main privacy facts, with a link to the privacy page.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { Download, HeartPulse, LocateFixed } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ButtonLink from '../common/ButtonLink';
import Card from '../common/Card';
import FeatureList from './FeatureList';
import SectionHeading from './SectionHeading';
import SplitSection from './SplitSection';

const FACTS = [
  { id: 'location', icon: LocateFixed },
  { id: 'health', icon: HeartPulse },
  { id: 'control', icon: Download },
] as const;

export default function PrivacySummary(): ReactNode {
  const { t } = useTranslation();
  return (
    <section>
      <SplitSection
        asidePosition="right"
        aside={
          <Card>
            <FeatureList
              features={FACTS.map(({ id, icon }) => ({
                icon,
                title: t(`home.privacy.${id}.title`),
                text: t(`home.privacy.${id}.text`),
              }))}
            />
          </Card>
        }
      >
        <SectionHeading
          title={t('home.privacy.title')}
          text={t('home.privacy.text')}
        />
        <ButtonLink to={WEBSITE_PATHS.privacy} variant="outline">
          {t('home.privacy.action')}
        </ButtonLink>
      </SplitSection>{' '}
    </section>
  );
}
