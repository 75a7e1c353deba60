// An inline message that screen readers announce.

import clsx from 'clsx';
import { CircleAlert, CircleCheck, Info } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './Notice.module.css';
import tones from './tones.module.css';

const ICONS = { highlight: Info, success: CircleCheck, danger: CircleAlert };

interface NoticeProps {
  tone: keyof typeof ICONS;
  children: ReactNode;
}

export default function Notice({ tone, children }: NoticeProps): ReactNode {
  const Icon = ICONS[tone];
  return (
    <div
      role={tone === 'success' ? 'status' : 'alert'}
      className={clsx(styles.notice, tones[tone])}
    >
      <Icon size={20} />
      <p>{children}</p>
    </div>
  );
}
