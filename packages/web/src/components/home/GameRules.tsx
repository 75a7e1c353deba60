// The game in three illustrated steps.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTileScene } from '../../helpers/tileScene';
import Card from '../common/Card';
import TileDrawing from '../tiles/TileDrawing';
import styles from './GameRules.module.css';
import RideLine from './RideLine';
import SectionHeading from './SectionHeading';

export const RULES_SECTION_ID = 'how-it-works';

const STEPS = [
  {
    id: 'claim',
    track:
      'M.5 3.5C1.4 3.8 2.3 3.7 2.5 3S3.2 2.4 3.8 2.55 4.5 2.2 4.6 1.8 5.1 1.45 5.55 1.5',
    scene: parseTileScene(`
      .......
      ....o+.
      ..ooo..
      ooo....
      .......
    `),
  },
  {
    id: 'square',
    track: null,
    scene: parseTileScene(`
      ..oo...
      ..###o.
      .o###o.
      oo###..
      ...o...
    `),
  },
  {
    id: 'next',
    track: null,
    scene: parseTileScene(`
      ..oo??.
      ..###o.
      .o###o.
      oo###?.
      ...o...
    `),
  },
] as const;

export default function GameRules(): ReactNode {
  const { t } = useTranslation();
  return (
    <section id={RULES_SECTION_ID} className={styles.section}>
      <SectionHeading
        title={t('home.rules.title')}
        text={t('home.rules.text')}
      />
      <div className={styles.steps}>
        {STEPS.map(({ id, scene, track }) => (
          <Card key={id} className={styles.step}>
            <TileDrawing scene={scene}>
              {track && <RideLine pathData={track} />}
            </TileDrawing>
            <hgroup>
              <h3>{t(`home.rules.${id}.title`)}</h3>
              <p>{t(`home.rules.${id}.text`)}</p>
            </hgroup>
          </Card>
        ))}
      </div>
    </section>
  );
}
