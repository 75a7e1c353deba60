// Chooses the size of the square that the rider aims for.

import {
  goalSquareSchema,
  MAX_GOAL_SQUARE,
  MIN_GOAL_SQUARE,
} from '@quadrello/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import ChipGroup from '../../components/common/ChipGroup';
import HeadlineCard from '../../components/common/HeadlineCard';
import Page from '../../components/common/Page';
import TextField from '../../components/common/TextField';
import { formatSquare } from '../../helpers/numberFormats';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/types';
import { selectAccountSettings } from '../../store/selectors/settings';
import { changeSettings } from '../../store/thunks/account';

const COMMON_GOALS = [5, 10, 15, 20, 30, 50, 100];

export default function GoalScreen({
  navigation,
}: ScreenProps<'Goal'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const savedGoal = useAppSelector(selectAccountSettings).goalSquare;
  const [text, setText] = useState(String(savedGoal));
  const enteredGoal = goalSquareSchema.safeParse(Number(text)).data;
  const shownGoal = enteredGoal ?? savedGoal;
  const rangeText = t('goal.range', {
    min: MIN_GOAL_SQUARE,
    max: MAX_GOAL_SQUARE,
  });

  function saveGoal(): void {
    dispatch(changeSettings({ goalSquare: shownGoal }));
    navigation.goBack();
  }

  return (
    <Page title={t('settings.goal')}>
      <HeadlineCard>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatSquare(shownGoal)}
        </AppText>
        <AppText variant="secondary">
          {t('goal.tileCount', { count: shownGoal ** 2 })}
        </AppText>
      </HeadlineCard>
      <ChipGroup
        options={COMMON_GOALS.map(goal => ({
          value: String(goal),
          label: formatSquare(goal),
        }))}
        selectedValue={text}
        onSelect={setText}
      />
      <TextField
        label={t('goal.sideLength')}
        fillColor="surface"
        inputMode="numeric"
        value={text}
        hint={rangeText}
        error={enteredGoal === undefined ? rangeText : undefined}
        onChangeText={setText}
      />
      <Button
        label={t('goal.save')}
        isDisabled={enteredGoal === undefined}
        onPress={saveGoal}
      />
    </Page>
  );
}
