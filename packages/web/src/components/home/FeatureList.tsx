// A grid of features, each with an icon, a title and a sentence.

import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import IconBadge from '../common/IconBadge';
import styles from './FeatureList.module.css';

interface FeatureListProps {
  features: { icon: LucideIcon; title: string; text: string }[];
}

export default function FeatureList({ features }: FeatureListProps): ReactNode {
  return (
    <ul className={styles.list}>
      {features.map(({ icon, title, text }) => (
        <li key={title}>
          <IconBadge icon={icon} />
          <hgroup>
            <h3>{title}</h3>
            <p>{text}</p>
          </hgroup>
        </li>
      ))}
    </ul>
  );
}
