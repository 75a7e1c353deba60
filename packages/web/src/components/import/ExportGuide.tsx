// How to request an export archive from Strava, Garmin and other services.

import { ExternalLink } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Disclosure from '../common/Disclosure';
import ListCard from '../common/ListCard';
import styles from './ExportGuide.module.css';

const SERVICES = [
  { id: 'strava', exportUrl: 'https://www.strava.com/account' },
  { id: 'garmin', exportUrl: 'https://www.garmin.com/account/datamanagement/' },
  { id: 'other', exportUrl: null },
] as const;

const STEPS = ['step1', 'step2', 'step3'] as const;

export default function ExportGuide(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard title={t('import.guide.title')}>
      {SERVICES.map(({ id, exportUrl }, index) => (
        <Disclosure
          key={id}
          title={t(`import.guide.${id}.name`)}
          groupName="export-guide"
          isInitiallyOpen={index === 0}
        >
          <ol className={styles.steps}>
            {STEPS.map(step => (
              <li key={step}>{t(`import.guide.${id}.${step}`)}</li>
            ))}
          </ol>
          {exportUrl && (
            <a
              href={exportUrl}
              target="_blank"
              rel="noreferrer"
              className={styles.link}
            >
              {t('import.guide.open', {
                service: t(`import.guide.${id}.name`),
              })}
              <ExternalLink size={16} />
            </a>
          )}
        </Disclosure>
      ))}
    </ListCard>
  );
}
