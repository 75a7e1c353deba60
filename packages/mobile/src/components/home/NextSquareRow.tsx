// The head of the home sheet: the next square, or how to get a first tile.

import SquareDashed from 'lucide-react-native/icons/square-dashed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatSquare } from '../../helpers/numberFormats';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useNextSquareText } from '../../hooks/useNextSquareText';
import { selectAccountSettings } from '../../store/selectors/settings';
import {
  selectHasLoadedTiles,
  selectSquare,
} from '../../store/selectors/tiles';
import { refreshTiles } from '../../store/thunks/tiles';
import ErrorCallout from '../common/ErrorCallout';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import Skeleton from '../common/Skeleton';

export default function NextSquareRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const hasLoadedTiles = useAppSelector(selectHasLoadedTiles);
  const errorCode = useAppSelector(state => state.tiles.errorCode);
  const squareSize = useAppSelector(selectSquare)?.size ?? 0;
  const { goalSquare } = useAppSelector(selectAccountSettings);
  const nextSquareText = useNextSquareText();

  if (!hasLoadedTiles) {
    return errorCode ? (
      <ErrorCallout
        errorCode={errorCode}
        onRetry={() => dispatch(refreshTiles())}
      />
    ) : (
      <Skeleton rowCount={1} />
    );
  }
  const goalText = t(
    squareSize >= goalSquare ? 'progress.goalReached' : 'home.towardGoal',
    { goal: formatSquare(goalSquare) }
  );
  return (
    <ListRow
      leading={<IconTile icon={SquareDashed} tone="highlight" />}
      title={nextSquareText ?? t('home.firstTileTitle')}
      titleVariant="heading"
      subtitle={nextSquareText ? goalText : t('home.firstTileBody')}
      onPress={() => navigation.navigate('Progress')}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
