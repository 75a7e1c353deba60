// A horizontal progress bar.

import type { ReactNode } from 'react';
import styles from './ProgressBar.module.css';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1, or null while the total is unknown. */
  fraction: number | null;
}

export default function ProgressBar({
  label,
  fraction,
}: ProgressBarProps): ReactNode {
  const percent = fraction === null ? undefined : Math.floor(fraction * 100);
  return (
    <div
      role="progressbar"
      aria-label={label}
      aria-valuenow={percent}
      className={styles.track}
    >
      {percent === undefined ? (
        <div className={styles.indeterminate} />
      ) : (
        <div className={styles.fill} style={{ width: `${percent}%` }} />
      )}
    </div>
  );
}
