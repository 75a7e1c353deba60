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
      'M50 350C140 380 230 370 250 300S320 240 380 255 450 220 460 180 510 145 556 150',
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
