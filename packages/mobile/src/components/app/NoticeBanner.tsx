// Shows the current notice over any screen, until a tap or a timeout.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useAutoDismiss } from '../../hooks/useAutoDismiss';
import { useNoticeContent } from '../../hooks/useNoticeContent';
import { noticeDismissed } from '../../store/slices/notices';
import { SPACING } from '../../theme/theme';
import Banner from '../common/Banner';
import Touchable from '../common/Touchable';

export default function NoticeBanner(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.notices.current);
  const content = useNoticeContent(notice);
  useAutoDismiss(notice, noticeDismissed);
  if (!content) {
    return null;
  }
  return (
    <Touchable
      accessibilityHint={t('common.close')}
      onPress={() => dispatch(noticeDismissed())}
      style={[styles.notice, { top: top + SPACING.s }]}
    >
      <Banner {...content} titleVariant="bodyStrong" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: SPACING.l, right: SPACING.l },
});
