// Tells a rider without tiles how to claim the first ones.

import { WEBSITE_PATHS } from '@quadrello/shared';
import { Upload } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseTileScene } from '../../helpers/tileScene';
import ButtonLink from '../common/ButtonLink';
import Card from '../common/Card';
import TileDrawing from '../tiles/TileDrawing';
import styles from './NoTilesCard.module.css';

const SCENE = parseTileScene(`
  .....
  ..?..
  .....
`);

export default function NoTilesCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className={styles.card}>
      <div className={styles.drawing}>
        <TileDrawing scene={SCENE} />
      </div>
      <hgroup>
        <h2>{t('account.empty.title')}</h2>
        <p>{t('account.empty.text')}</p>
      </hgroup>
      <ButtonLink to={WEBSITE_PATHS.archiveImport} icon={Upload}>
        {t('import.title')}
      </ButtonLink>
    </Card>
  );
}
