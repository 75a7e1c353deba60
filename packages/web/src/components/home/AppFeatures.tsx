// What the phone and watch apps do during a ride.

import { BellRing, Route, Watch, WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './AppFeatures.module.css';
import FeatureList from './FeatureList';
import PhoneDrawing from './PhoneDrawing';
import SectionHeading from './SectionHeading';
import SplitSection from './SplitSection';
import WatchDrawing from './WatchDrawing';

const FEATURES = [
  { id: 'alerts', icon: BellRing },
  { id: 'routes', icon: Route },
  { id: 'watch', icon: Watch },
  { id: 'offline', icon: WifiOff },
] as const;

export default function AppFeatures(): ReactNode {
  const { t } = useTranslation();
  return (
    <section data-scheme="dark" className={styles.section}>
      <SplitSection
        asidePosition="left"
        aside={
          <div aria-hidden className={styles.devices}>
            <PhoneDrawing />
            <WatchDrawing />
          </div>
        }
      >
        <SectionHeading title={t('home.app.title')} text={t('home.app.text')} />
        <FeatureList
          features={FEATURES.map(({ id, icon }) => ({
            icon,
            title: t(`home.app.${id}.title`),
            text: t(`home.app.${id}.text`),
          }))}
        />
      </SplitSection>
    </section>
  );
}
