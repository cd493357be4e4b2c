import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { StudyHistory } from '../../database/Repository';
import { parseLocalDate } from '../../domain/localDate';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const BAR_RADIUS = 5;
/** The top of the scale is at least this, so one attempt is not a full bar. */
const MIN_SCALE_MAXIMUM = 3;

interface Props {
  days: StudyHistory['dailyAttemptCounts'];
}

export function AttemptChart({ days }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDayAndMonth, formatWeekdayInitial } = useFormatters();
  const counts = days.map(day => day.count);
  const scaleMaximum = Math.max(MIN_SCALE_MAXIMUM, ...counts);
  const describeCount = (count: number): string =>
    t('progress.attemptCount', { count });
  const totalText = describeCount(
    counts.reduce((sum, count) => sum + count, 0),
  );
  const textForm = [
    `${t('progress.chartTitle')}: ${totalText}`,
    ...days
      .filter(day => day.count > 0)
      .map(
        ({ date, count }) =>
          `${formatDayAndMonth(parseLocalDate(date))}: ${describeCount(count)}`,
      ),
  ].join('; ');

  return (
    <Card accessible role="img" aria-label={textForm} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="subheading">{t('progress.chartTitle')}</AppText>
        <AppText variant="detail" color="secondaryText">
          {totalText}
        </AppText>
      </View>
      <View style={styles.columns}>
        {days.map(({ date, count }, index) => {
          const isToday = index === days.length - 1;
          const barColor = isToday ? colors.highlight : colors.text;
          const height = Math.max(
            MIN_BAR_HEIGHT,
            (MAX_BAR_HEIGHT * count) / scaleMaximum,
          );
          return (
            <View key={date} style={styles.column}>
              {count > 0 && (
                <AppText variant="caption" color="secondaryText" isScaleCapped>
                  {count}
                </AppText>
              )}
              <Svg width="72%" height={height}>
                <Rect
                  width="100%"
                  height={height}
                  rx={Math.min(BAR_RADIUS, height / 2)}
                  fill={count > 0 ? barColor : colors.border}
                />
              </Svg>
              <AppText
                variant={isToday ? 'badge' : 'caption'}
                color={isToday ? 'text' : 'secondaryText'}
                isScaleCapped
              >
                {formatWeekdayInitial(parseLocalDate(date))}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: SPACING.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  columns: {
    minHeight: MAX_BAR_HEIGHT + 2 * (SPACING.lg + SPACING.xs),
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginHorizontal: -SPACING.xs,
  },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
