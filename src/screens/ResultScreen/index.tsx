import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { ZapIcon } from '../../components/icons';
import { LevelCard } from '../../components/LevelCard';
import { LevelUpBanner } from '../../components/LevelUpBanner';
import { PressableSurface } from '../../components/PressableSurface';
import { QuestionCard } from '../../components/QuestionCard';
import { Screen } from '../../components/Screen';
import { ScrollArea } from '../../components/ScrollArea';
import { Section } from '../../components/Section';
import { StatTile } from '../../components/StatTile';
import { StreakTile } from '../../components/StreakTile';
import { WrappingRow } from '../../components/WrappingRow';
import { useQuiz } from '../../hooks/queries/useReads';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import type { RootScreenProps } from '../../navigation/routes';
import { ScoreSummary } from './ScoreSummary';

export function ResultScreen({
  navigation,
  route,
}: RootScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const { outcome, missedQuestionIds } = route.params;
  const { attempt, progress } = outcome;
  const { quizId } = attempt;
  const { startAttempt } = useStartAttempt('replace');
  // The stored quiz, so that the list follows edits and deletions.
  const missedCards = (useQuiz(quizId).data?.questions ?? [])
    .map((question, index) => ({ question, number: index + 1 }))
    .filter(card => missedQuestionIds.includes(card.question.id));
  const isPerfect = missedQuestionIds.length === 0;
  const hasMissed = missedCards.length > 0;

  return (
    <Screen>
      <ScrollArea contentContainerStyle={isPerfect && styles.centered}>
        <ScoreSummary attempt={attempt} />
        <LevelUpBanner totalXp={progress.totalXp} xpEarned={attempt.xpEarned} />
        <WrappingRow>
          <StatTile
            icon={ZapIcon}
            value={t('result.xpGain', { value: attempt.xpEarned })}
            label={t('result.xpEarned')}
          />
          <StreakTile dayCount={progress.currentStreak} />
        </WrappingRow>
        {isPerfect && <LevelCard totalXp={progress.totalXp} />}
        {hasMissed && (
          <Section label={t('result.missed')}>
            {missedCards.map(card => (
              <PressableSurface
                key={card.question.id}
                onPress={() =>
                  navigation.navigate('QuestionEditor', {
                    quizId,
                    questionId: card.question.id,
                  })
                }
              >
                <QuestionCard {...card} />
              </PressableSurface>
            ))}
            <AppText variant="detail" color="secondaryText" isCentered>
              {t('result.editHint')}
            </AppText>
          </Section>
        )}
      </ScrollArea>
      <Footer isRaised>
        {hasMissed && (
          <Button
            label={t('result.retryMissed')}
            onPress={() =>
              startAttempt({ quizId, mode: 'missed', missedQuestionIds })
            }
          />
        )}
        <WrappingRow>
          <Button
            variant="secondary"
            label={t('result.retake')}
            onPress={() => startAttempt({ quizId, mode: 'full' })}
          />
          <Button
            variant={hasMissed ? 'secondary' : 'primary'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </WrappingRow>
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: 'center' },
});
