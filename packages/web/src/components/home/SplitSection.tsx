// The content of a home page section: text beside a drawing.

import clsx from 'clsx';
import type { ReactNode } from 'react';
import styles from './SplitSection.module.css';

interface SplitSectionProps {
  drawing: ReactNode;
  drawingSide: 'left' | 'right';
  children: ReactNode;
}

export default function SplitSection({
  drawing,
  drawingSide,
  children,
}: SplitSectionProps): ReactNode {
  return (
    <div className={styles.columns}>
      <div className={styles.text}>{children}</div>
      <div
        aria-hidden
        className={clsx(styles.drawing, drawingSide === 'left' && styles.left)}
      >
        {drawing}
      </div>
    </div>
  );
}
