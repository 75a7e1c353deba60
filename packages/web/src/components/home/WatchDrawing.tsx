// A watch that shows the app's direction arrow.

import { ArrowUpRight } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './WatchDrawing.module.css';

export default function WatchDrawing(): ReactNode {
  return (
    <div className={styles.watch}>
      <div className={styles.face}>
        <ArrowUpRight size="4.6em" strokeWidth={3} />
        <b>350 m</b>
      </div>
    </div>
  );
}
