// Shares claimed or missing tiles as a file for a route planner.

import {
  TILE_EXPORT_FORMATS,
  type ExportTileSet,
  type TileExportFormat,
} from '@quadrello/shared';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/common/Button';
import ChipGroup from '../../components/common/ChipGroup';
import AppText from '../../components/common/AppText';
import ErrorCallout from '../../components/common/ErrorCallout';
import Page from '../../components/common/Page';
import RadioCard from '../../components/common/RadioCard';
import SectionHeading from '../../components/common/SectionHeading';
import { useAppSelector } from '../../hooks/useAppStore';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  selectClaimedTiles,
  selectGoalBlock,
  selectNextSquare,
} from '../../store/selectors/tiles';
import { shareTileExport } from '../../store/thunks/tiles';

const TILE_SETS: ExportTileSet[] = ['nextSquare', 'goal', 'claimed'];

const FORMAT_NAMES: Record<TileExportFormat, string> = {
  gpx: 'GPX',
  kml: 'KML',
  geojson: 'GeoJSON',
};

export default function TileExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { runThunk, isPending, errorCode } = useAsyncAction();
  const [tileSet, setTileSet] = useState<ExportTileSet>('nextSquare');
  const [format, setFormat] = useState<TileExportFormat>('gpx');
  const tileCounts: Record<ExportTileSet, number> = {
    nextSquare: useAppSelector(selectNextSquare)?.missingTileIds.length ?? 0,
    goal: useAppSelector(selectGoalBlock)?.missingTileIds.length ?? 0,
    claimed: useAppSelector(selectClaimedTiles).size,
  };
  const nonEmptySets = TILE_SETS.filter(value => tileCounts[value] > 0);
  return (
    <Page title={t('export.title')}>
      <AppText color="textSecondary">{t('export.body')}</AppText>
      <RadioCard
        options={nonEmptySets.map(value => ({
          value,
          label: t(`export.tileSets.${value}`),
          description: t('tiles.count', { count: tileCounts[value] }),
        }))}
        selectedValue={tileSet}
        onSelect={setTileSet}
      />
      <SectionHeading title={t('export.format')} />
      <ChipGroup
        options={TILE_EXPORT_FORMATS.map(value => ({
          value,
          label: FORMAT_NAMES[value],
        }))}
        selectedValue={format}
        onSelect={setFormat}
      />
      <ErrorCallout errorCode={errorCode} />
      <Button
        icon={Share}
        label={t('export.share')}
        isPending={isPending}
        onPress={() => runThunk(shareTileExport({ tileSet, format }))}
      />
    </Page>
  );
}
