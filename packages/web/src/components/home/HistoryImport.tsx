// Invites riders to import their past rides.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTileScene } from '../../helpers/tileScene';
import ButtonLink from '../common/ButtonLink';
import TileDrawing from '../tiles/TileDrawing';
import styles from './HistoryImport.module.css';
import SectionHeading from './SectionHeading';
import SplitSection from './SplitSection';

const SCENE = parseTileScene(`
  .........o.........oo.
  ..oo.....o.......ooo..
  ...oo...ooo..ooooo....
  ....ooooo.oooo..o.....
  .....oooooooo??oo.....
  ....o.########oo......
  ...ooo########oooo....
  ooooo.########?o.ooo..
  ...ooo########ooo..ooo
  ....oo########oooooo..
  ...oo.########oo.o....
  ...ooo########oooo....
  ..oo.o########o.o.....
  .oo..oo.o.o.ooooo.....
  .o.....oooo..o..oo....
  ........o....o...ooo..
  ........o..........o..
`);

export default function HistoryImport(): ReactNode {
  const { t } = useTranslation();
  return (
    <section className={styles.section}>
      <SplitSection asidePosition="right" aside={<TileDrawing scene={SCENE} />}>
        <SectionHeading
          title={t('home.history.title')}
          text={t('home.history.text')}
        />
        <ButtonLink to={WEBSITE_PATHS.archiveImport} icon={Upload}>
          {t('home.history.action')}
        </ButtonLink>
      </SplitSection>
    </section>
  );
}
