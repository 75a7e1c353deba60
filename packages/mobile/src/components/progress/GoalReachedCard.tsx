// Congratulates on a reached goal and offers a higher one.

import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { suggestNextGoal } from '../../helpers/goal';
import { formatSquare } from '../../helpers/numberFormats';
import { useAppDispatch } from '../../hooks/useAppStore';
import { changeSettings } from '../../store/thunks/account';
import { SPACING } from '../../theme/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

interface GoalReachedCardProps {
  goalSquare: number;
  squareSize: number;
}

export default function GoalReachedCard({
  goalSquare,
  squareSize,
}: GoalReachedCardProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const nextGoal = suggestNextGoal(squareSize);
  return (
    <Card>
      <View>
        <ListRow
          leading={<IconTile icon={Trophy} tone="highlight" />}
          title={t('progress.goalReached', { goal: formatSquare(goalSquare) })}
        />
        {nextGoal !== null && (
          <Button
            size="regular"
            label={t('progress.raiseGoal', { goal: formatSquare(nextGoal) })}
            onPress={() => dispatch(changeSettings({ goalSquare: nextGoal }))}
            style={styles.button}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.l, marginBottom: SPACING.l },
});
