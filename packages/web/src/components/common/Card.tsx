// A surface that stacks its children.

import clsx from 'clsx';
import type { ReactNode } from 'react';
import styles from './Card.module.css';

interface CardProps {
  className?: string;
  children: ReactNode;
}

export default function Card({ className, children }: CardProps): ReactNode {
  return <section className={clsx(styles.card, className)}>{children}</section>;
}
