// The small capital heading above a card.

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/theme';
import AppText from './AppText';
import WrappingRow from './WrappingRow';

interface SectionHeadingProps {
  title: string;
  detail?: string;
}

export default function SectionHeading({
  title,
  detail,
}: SectionHeadingProps): ReactNode {
  return (
    <WrappingRow style={styles.heading}>
      <AppText
        role="heading"
        variant="secondaryStrong"
        color="textSecondary"
        style={styles.text}
      >
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText
          variant="secondaryStrong"
          color="textSecondary"
          style={styles.text}
        >
          {detail}
        </AppText>
      )}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.m, paddingHorizontal: SPACING.xs },
  text: { textTransform: 'uppercase', letterSpacing: 0.4 },
});
