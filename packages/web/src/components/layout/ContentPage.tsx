// A full-width page under a large title.

import type { ReactNode } from 'react';
import styles from './ContentPage.module.css';
import DocumentTitle from './DocumentTitle';

interface ContentPageProps {
  title: string;
  description?: string;
  action?: ReactNode;
  children: ReactNode;
}

export default function ContentPage({
  title,
  description,
  action,
  children,
}: ContentPageProps): ReactNode {
  return (
    <div className={styles.page}>
      <DocumentTitle title={title} />
      <header className={styles.header}>
        <hgroup>
          <h1>{title}</h1>
          <p>{description}</p>
        </hgroup>
        {action}
      </header>
      {children}
    </div>
  );
}
