// A card with the chart of a count from the first ride until today.

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import {
  buildStepPath,
  getAxisMaximum,
  type ChartPoint,
} from '../../helpers/stepChart';
import { useAppSelector, useFormats } from '../../hooks/useAppStore';
import { SPACING } from '../../theme/theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import WrappingRow from '../common/WrappingRow';
import LinePath from '../drawings/LinePath';

const PLOT_HEIGHT = 104;

// Centres the axis labels on their grid lines and keeps the stroke unclipped.
const MARGIN = { x: 2, y: 9 };

interface StepChartProps {
  title: string;
  /** Ordered by date, and not empty. */
  points: ChartPoint[];
}

export default function StepChart({
  title,
  points,
}: StepChartProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatCalendarDate, formatCount } = useFormats();
  const today = useAppSelector(state => state.device.localDate);
  const [svgWidth, setSvgWidth] = useState(0);

  const width = Math.max(0, svgWidth - 2 * MARGIN.x);
  const startDate = formatCalendarDate(points[0].date);
  const lastValue = points[points.length - 1].value;
  const maxValue = getAxisMaximum(lastValue);
  const linePath = buildStepPath(points, {
    endDate: today,
    maxValue,
    width,
    height: PLOT_HEIGHT,
  });
  const gridPath = [0, 0.5, 1]
    .map(fraction => `M0 ${fraction * PLOT_HEIGHT}H${width}`)
    .join('');
  const summary = t('progress.chartSummary', {
    first: formatCount(points[0].value),
    date: startDate,
    last: formatCount(lastValue),
  });
  return (
    <Card accessible role="img" aria-label={`${title}. ${summary}`}>
      <View style={styles.content}>
        <AppText variant="bodyStrong">{title}</AppText>
        <View style={styles.chart}>
          <View
            style={styles.plot}
            onLayout={event => setSvgWidth(event.nativeEvent.layout.width)}
          >
            <Svg width="100%" height={PLOT_HEIGHT + 2 * MARGIN.y}>
              <G transform={`translate(${MARGIN.x} ${MARGIN.y})`}>
                <Path d={gridPath} stroke={colors.divider} />
                <Path
                  d={`${linePath}V${PLOT_HEIGHT}H0Z`}
                  fill={colors.accent}
                  fillOpacity={0.12}
                />
                <LinePath path={linePath} color={colors.accent} width={2.5} />
              </G>
            </Svg>
          </View>
          <View style={styles.axis}>
            {[maxValue, maxValue / 2, 0].map(value => (
              <AppText key={value} variant="secondary" color="textSecondary">
                {formatCount(value)}
              </AppText>
            ))}
          </View>
        </View>
        <WrappingRow style={{ width: svgWidth || undefined }}>
          <AppText variant="secondary" color="textSecondary">
            {startDate}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {t('common.today')}
          </AppText>
        </WrappingRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xs, padding: SPACING.l },
  chart: { flexDirection: 'row', gap: SPACING.s },
  plot: { flex: 1 },
  axis: { justifyContent: 'space-between' },
});
