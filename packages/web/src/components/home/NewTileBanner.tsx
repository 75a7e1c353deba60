// The app's new-tile alert, for the drawings. It scales with the font size.

import { Grid2x2Check } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styles from './NewTileBanner.module.css';

interface NewTileBannerProps {
  text: string;
}

export default function NewTileBanner({ text }: NewTileBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <div className={styles.banner}>
      <Grid2x2Check size="1.75em" />
      <span>
        <b>{t('home.drawing.newTile')}</b>
        {text}
      </span>
    </div>
  );
}
