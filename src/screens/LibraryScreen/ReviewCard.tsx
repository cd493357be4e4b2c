import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { REVIEW_ROUND_SIZE } from '../../domain/limits';
import { useReviewStatus } from '../../hooks/queries/useReads';
import type { Translate } from '../../i18n/createI18n';
import type { RootNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

const CARDS_PER_MINUTE = 4;

function describeWorkload(dueCount: number, t: Translate): string {
  if (dueCount === 0) {
    return t('review.nothingDue');
  }
  return dueCount > REVIEW_ROUND_SIZE
    ? t('review.inRounds', { size: REVIEW_ROUND_SIZE })
    : t('review.duration', { count: Math.ceil(dueCount / CARDS_PER_MINUTE) });
}

export function ReviewCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const status = useReviewStatus().data;
  if (!status?.hasStudiedQuestions) {
    return null;
  }
  const { dueCount } = status;
  const isDue = dueCount > 0;
  return (
    <Card isFeatured style={styles.card}>
      <View style={styles.texts}>
        <AppText variant="heading" color="onFeature">
          {isDue
            ? t('review.dueCount', { count: dueCount })
            : t('review.upToDate')}
        </AppText>
        <AppText variant="detail" color="onFeatureSecondary">
          {describeWorkload(dueCount, t)}
        </AppText>
      </View>
      <Button
        variant="highlight"
        label={isDue ? t('review.start') : t('review.practiseWeakest')}
        onPress={() =>
          navigation.navigate('Flashcards', { kind: isDue ? 'due' : 'weakest' })
        }
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
  },
  // The button stretches only when it wraps onto a row of its own.
  texts: { flexGrow: 100, maxWidth: '100%' },
  button: { flexGrow: 1 },
});
