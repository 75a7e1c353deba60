// The log exactly as it would be attached to a report.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import Card from '../../components/common/Card';
import Page from '../../components/common/Page';
import type { ScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme/theme';

export default function FeedbackLogScreen({
  route,
}: ScreenProps<'FeedbackLog'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('feedback.logTitle')}>
      <AppText color="textSecondary">{t('feedback.logContents')}</AppText>
      <Card style={styles.log}>
        <AppText selectable variant="secondary" isTabular>
          {route.params.logText}
        </AppText>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  log: { padding: SPACING.l },
});
