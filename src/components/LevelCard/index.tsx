import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Circle } from '../Circle';
import { ProgressBar } from '../ProgressBar';
import {
  calculateLevel,
  calculateXpIntoLevel,
  XP_PER_LEVEL,
} from '../../domain/scoring';
import { SPACING } from '../../theme/tokens';

const LEVEL_CIRCLE_DIAMETER = 44;

export function LevelCard({ totalXp }: { totalXp: number }): ReactElement {
  const { t } = useTranslation();
  const level = calculateLevel(totalXp);
  const xpIntoLevel = calculateXpIntoLevel(totalXp);
  const remainingText = t('progress.xpToNextLevel', {
    value: XP_PER_LEVEL - xpIntoLevel,
    level: level + 1,
  });
  return (
    <Card isFeatured style={styles.card}>
      <View style={styles.row}>
        <View aria-hidden>
          <Circle
            diameter={LEVEL_CIRCLE_DIAMETER}
            text={String(level)}
            textVariant="heading"
            background="highlight"
            foreground="onHighlight"
          />
        </View>
        <View style={styles.texts}>
          <View style={styles.totals}>
            <AppText variant="heading" color="onFeature">
              {t('progress.level', { level })}
            </AppText>
            <AppText variant="heading" color="onFeature">
              {t('progress.xp', { value: totalXp })}
            </AppText>
          </View>
          <AppText variant="detail" color="onFeatureSecondary">
            {remainingText}
          </AppText>
        </View>
      </View>
      <ProgressBar
        isOnFeatureCard
        fraction={xpIntoLevel / XP_PER_LEVEL}
        label={remainingText}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingBottom: SPACING.lg + SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
