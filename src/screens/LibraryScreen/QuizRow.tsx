import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge, getScoreTone } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FileTypeIcon } from '../../components/FileTypeIcon';
import { SwipeToDeleteRow } from '../../components/SwipeToDeleteRow';
import type { QuizSummary } from '../../database/Repository';
import { useFormatters } from '../../hooks/useFormatters';
import { SPACING } from '../../theme/tokens';

interface Props {
  quiz: QuizSummary;
  onPress(): void;
  onDelete(): Promise<unknown>;
}

export function QuizRow({ quiz, onPress, onDelete }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { bestScorePct, lastStudiedAt } = quiz;
  const details = [
    t('quiz.questionCount', { count: quiz.questionCount }),
    lastStudiedAt ? formatRelativeDate(lastStudiedAt) : t('library.notStudied'),
  ];
  return (
    <SwipeToDeleteRow itemId={quiz.id} onPress={onPress} onDelete={onDelete}>
      <Card style={styles.card}>
        <FileTypeIcon sourceType={quiz.sourceType} />
        <View style={styles.texts}>
          <AppText variant="subheading" numberOfLines={2}>
            {quiz.title}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {details.join(' · ')}
          </AppText>
        </View>
        {bestScorePct !== null && (
          <Badge
            text={t('common.percent', { value: bestScorePct })}
            spokenText={t('quiz.bestScore', { value: bestScorePct })}
            tone={getScoreTone(bestScorePct)}
          />
        )}
        {lastStudiedAt === null && <Badge text={t('library.new')} />}
      </Card>
    </SwipeToDeleteRow>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md + 2,
  },
  texts: { flex: 1 },
});
