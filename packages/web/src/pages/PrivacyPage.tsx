// What Quadrello stores and who receives what. docs/privacy.md names the code
// behind each statement.

import {
  Database,
  Globe,
  HeartPulse,
  KeyRound,
  Link2,
  LocateFixed,
  MapIcon,
  MessageSquare,
  Trash2,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Card from '../components/common/Card';
import IconBadge from '../components/common/IconBadge';
import ContentPage from '../components/layout/ContentPage';
import styles from './PrivacyPage.module.css';

const TOPICS = [
  { id: 'storage', icon: Database },
  { id: 'location', icon: LocateFixed },
  { id: 'health', icon: HeartPulse },
  { id: 'maps', icon: MapIcon },
  { id: 'signIn', icon: KeyRound },
  { id: 'platforms', icon: Link2 },
  { id: 'feedback', icon: MessageSquare },
  { id: 'website', icon: Globe },
  { id: 'deletion', icon: Trash2 },
] as const;

export default function PrivacyPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <ContentPage title={t('privacy.title')} description={t('privacy.text')}>
      <Card className={styles.card}>
        {TOPICS.map(({ id, icon }) => (
          <section key={id} className={styles.topic}>
            <h2>
              <IconBadge icon={icon} />
              {t(`privacy.${id}.title`)}
            </h2>
            <div>
              {t(`privacy.${id}.text`)
                .split('\n')
                .map(paragraph => (
                  <p key={paragraph}>{paragraph}</p>
                ))}
            </div>
          </section>
        ))}
      </Card>
    </ContentPage>
  );
}
