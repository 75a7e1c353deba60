// A page with one centred card: a tile drawing, a title, a text and actions.

import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { focusOnMount } from '../../helpers/focus';
import { parseTileScene } from '../../helpers/tileScene';
import Card from '../common/Card';
import TileDrawing from '../tiles/TileDrawing';
import DocumentTitle from './DocumentTitle';
import styles from './MessagePage.module.css';

const SCENES = {
  claimed: parseTileScene(`
    ..o......
    o###+....
    .###oo...
    o###o.o..
  `),
  unclaimed: parseTileScene(`
    .........
    o...?....
    oo.......
    ooo....o.
  `),
  empty: parseTileScene(`
    .........
    ....?....
    .........
  `),
};

/** Centres the icon on the `+` or `?` tile. */
const ICON_BOUNDS = { x: 4.22, y: 1.22, size: 0.56 };

interface MessagePageProps {
  scene: keyof typeof SCENES;
  icon: LucideIcon;
  title: string;
  description: ReactNode;
  children?: ReactNode;
}

export default function MessagePage({
  scene,
  icon: Icon,
  title,
  description,
  children,
}: MessagePageProps): ReactNode {
  return (
    <div className={styles.page}>
      <DocumentTitle title={title} />
      <Card className={styles.card}>
        <TileDrawing scene={SCENES[scene]}>
          <Icon {...ICON_BOUNDS} className={styles[scene]} />
        </TileDrawing>
        <hgroup>
          <h1 tabIndex={-1} ref={focusOnMount}>
            {title}
          </h1>
          <p>{description}</p>
        </hgroup>
        {children && <div className={styles.actions}>{children}</div>}
      </Card>
    </div>
  );
}
