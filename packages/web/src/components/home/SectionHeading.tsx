// The title and the introduction of a home page section.

import type { ReactNode } from 'react';
import styles from './SectionHeading.module.css';

interface SectionHeadingProps {
  title: string;
  text: string;
}

export default function SectionHeading({
  title,
  text,
}: SectionHeadingProps): ReactNode {
  return (
    <hgroup className={styles.heading}>
      <h2>{title}</h2>
      <p>{text}</p>
    </hgroup>
  );
}
