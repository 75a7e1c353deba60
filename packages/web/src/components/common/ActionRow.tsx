// Content with its button beside it, or below it on a narrow screen.

import type { ReactNode } from 'react';
import styles from './ActionRow.module.css';

interface ActionRowProps {
  children: ReactNode;
}

export default function ActionRow({ children }: ActionRowProps): ReactNode {
  return <div className={styles.row}>{children}</div>;
}
