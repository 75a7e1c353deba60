// The content of a home page section: text, and a drawing or a card beside it.

import clsx from 'clsx';
import type { ReactNode } from 'react';
import styles from './SplitSection.module.css';

interface SplitSectionProps {
  aside: ReactNode;
  asidePosition: 'left' | 'right';
  children: ReactNode;
}

export default function SplitSection({
  aside,
  asidePosition,
  children,
}: SplitSectionProps): ReactNode {
  return (
    <div className={styles.columns}>
      <div className={styles.text}>{children}</div>
      <div
        className={clsx(styles.aside, asidePosition === 'left' && styles.left)}
      >
        {aside}
      </div>
    </div>
  );
}
