// A decorative icon on a tinted tile.

import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './IconBadge.module.css';
import tones from './tones.module.css';

export type Tone = 'accent' | 'highlight' | 'success' | 'danger';

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
}

export default function IconBadge({
  icon: Icon,
  tone = 'accent',
}: IconBadgeProps): ReactNode {
  return (
    <span className={clsx(styles.badge, tones[tone])}>
      <Icon size={24} />
    </span>
  );
}
