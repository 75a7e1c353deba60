// A row that expands to show its content.

import { ChevronDown } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Disclosure.module.css';

interface DisclosureProps {
  title: string;
  detail?: string;
  /** Of the rows that share a group name, one is open at a time. */
  groupName?: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

export default function Disclosure({
  title,
  detail,
  groupName,
  isInitiallyOpen,
  children,
}: DisclosureProps): ReactNode {
  return (
    <details
      name={groupName}
      open={isInitiallyOpen}
      className={styles.disclosure}
    >
      <summary>
        <strong>{title}</strong> {detail && <small>{detail}</small>}
        <ChevronDown size={20} />
      </summary>
      <div className={styles.content}>{children}</div>
    </details>
  );
}
