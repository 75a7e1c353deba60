// A row of boxes, each with a number and its label.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './FigureList.module.css';

export interface Figure {
  label: string;
  value: number;
}

interface FigureListProps {
  figures: Figure[];
}

export default function FigureList({ figures }: FigureListProps): ReactNode {
  const { i18n } = useTranslation();
  return (
    <dl className={styles.list}>
      {figures.map(({ label, value }) => (
        <div key={label}>
          <dt>{label}</dt>
          <dd>{value.toLocaleString(i18n.language)}</dd>
        </div>
      ))}
    </dl>
  );
}
