// A card with a heading above hairline-separated rows.

import type { ReactNode } from 'react';
import Card from './Card';
import styles from './ListCard.module.css';

interface ListCardProps {
  title: string;
  children: ReactNode;
}

export default function ListCard({
  title,
  children,
}: ListCardProps): ReactNode {
  return (
    <Card className={styles.card}>
      <h2>{title}</h2>
      <div className={styles.rows}>{children}</div>
    </Card>
  );
}
