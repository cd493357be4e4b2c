import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, getScoreTone } from '../../components/Badge';
import { Card } from '../../components/Card';
import { PressableSurface } from '../../components/PressableSurface';
import type { RecentAttempt } from '../../database/Repository';
import { calculateScorePct } from '../../domain/scoring';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';

interface Props {
  attempt: RecentAttempt;
  onPress(): void;
}

export function AttemptRow({ attempt, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const isCompleted = attempt.status === 'completed';
  const scorePct = calculateScorePct(attempt.correct, attempt.total);
  const details = [
    formatRelativeDate(attempt.finishedAt ?? attempt.startedAt),
    attempt.mode === 'missed' && t('progress.missedRetry'),
    isCompleted &&
      t('common.ratio', { part: attempt.correct, total: attempt.total }),
    isCompleted && `+${t('progress.xp', { value: attempt.xpEarned })}`,
  ];
  return (
    <PressableSurface onPress={onPress} style={styles.row}>
      <Card style={styles.card}>
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={2}>
            {attempt.quizTitle}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {isCompleted ? (
          <Badge
            text={t('common.percent', { value: scorePct })}
            tone={getScoreTone(scorePct)}
          />
        ) : (
          <Badge text={t('progress.abandoned')} />
        )}
      </Card>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
