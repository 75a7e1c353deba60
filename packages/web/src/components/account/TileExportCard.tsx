// Downloads claimed or missing tiles in a format that route planners read.

import {
  EXPORT_TILE_SETS,
  TILE_EXPORT_FORMATS,
  type ExportTileSet,
  type TileExportFormat,
} from '@quadrello/shared';
import { useMutation } from '@tanstack/react-query';
import { Download, SquareDashed } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadTileExport } from '../../services/tiles';
import Button from '../common/Button';
import Card from '../common/Card';
import CardHeader from '../common/CardHeader';
import RadioGroup from '../common/RadioGroup';
import RequestErrorNotice from '../common/RequestErrorNotice';
import styles from './TileExportCard.module.css';

const FORMAT_NAMES: Record<TileExportFormat, string> = {
  gpx: 'GPX',
  kml: 'KML',
  geojson: 'GeoJSON',
};

interface TileExportCardProps {
  tileCounts: Record<ExportTileSet, number>;
}

export default function TileExportCard({
  tileCounts,
}: TileExportCardProps): ReactNode {
  const { t } = useTranslation();
  const [tileSet, setTileSet] = useState<ExportTileSet>('nextSquare');
  const [format, setFormat] = useState<TileExportFormat>('gpx');
  const download = useMutation({ mutationFn: downloadTileExport });

  return (
    <Card>
      <CardHeader
        icon={SquareDashed}
        tone="highlight"
        title={t('account.tileExport.title')}
        description={t('account.tileExport.text')}
      />
      <div className={styles.form}>
        <RadioGroup
          legend={t('score.tiles')}
          direction="column"
          options={EXPORT_TILE_SETS.map(value => ({
            value,
            label: t(`tileSets.${value}`),
            detail: t('score.tileCount', { count: tileCounts[value] }),
            isDisabled: tileCounts[value] === 0,
          }))}
          selectedValue={tileSet}
          onSelect={setTileSet}
        />
        <RadioGroup
          legend={t('account.tileExport.format')}
          direction="row"
          options={TILE_EXPORT_FORMATS.map(value => ({
            value,
            label: FORMAT_NAMES[value],
          }))}
          selectedValue={format}
          onSelect={setFormat}
        />
        <Button
          icon={Download}
          isBusy={download.isPending}
          onClick={() => download.mutate({ tileSet, format })}
        >
          {t('account.tileExport.action')}
        </Button>
      </div>
      <RequestErrorNotice error={download.error} />
    </Card>
  );
}
