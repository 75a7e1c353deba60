// The card of a running upload or import: file name, percentage and progress bar.

import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPercent } from '../../helpers/format';
import ActionRow from '../common/ActionRow';
import Card from '../common/Card';
import CardHeader from '../common/CardHeader';
import ProgressBar from '../common/ProgressBar';
import styles from './ProgressCard.module.css';

interface ProgressCardProps {
  icon: LucideIcon;
  title: string;
  fileName: string | null;
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
  status: string;
  children: ReactNode;
}

export default function ProgressCard({
  icon,
  title,
  fileName,
  fraction,
  status,
  children,
}: ProgressCardProps): ReactNode {
  const { i18n } = useTranslation();
  return (
    <Card>
      <CardHeader icon={icon} title={title} description={fileName} takesFocus />
      <div>
        <p className={styles.figures}>
          {fraction !== null && (
            <strong>{formatPercent(fraction, i18n.language)}</strong>
          )}
          <span>{status}</span>
        </p>
        <ProgressBar label={title} fraction={fraction} />
      </div>
      <ActionRow>{children}</ActionRow>
    </Card>
  );
}
