// A card's icon, heading and description.

import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { focusOnMount } from '../../helpers/focus';
import styles from './CardHeader.module.css';
import IconBadge, { type Tone } from './IconBadge';

interface CardHeaderProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  description: string | null;
  /** For a card that replaces the one the rider was using. */
  takesFocus?: boolean;
}

export default function CardHeader({
  icon,
  tone,
  title,
  description,
  takesFocus = false,
}: CardHeaderProps): ReactNode {
  return (
    <header className={styles.header}>
      <IconBadge icon={icon} tone={tone} />
      <h2 tabIndex={-1} ref={takesFocus ? focusOnMount : null}>
        {title}
      </h2>
      <p>{description}</p>
    </header>
  );
}
