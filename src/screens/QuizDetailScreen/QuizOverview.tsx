import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { LayersIcon, PlayIcon, PlusIcon } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { WrappingRow } from '../../components/WrappingRow';
import type { QuizWithQuestions } from '../../domain/entities';
import { useFormatters } from '../../hooks/useFormatters';
import { useStartAttempt } from '../../hooks/useStartAttempt';
import type { RootNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { ActionTile } from './ActionTile';
import { ExportPdfTile } from './ExportPdfTile';

/** A longer title is set smaller, to keep Start Quiz on the first screen. */
const MAX_DISPLAY_TITLE_LENGTH = 32;

interface Props {
  quiz: QuizWithQuestions;
  shortfallCount: number | undefined;
}

export function QuizOverview({ quiz, shortfallCount }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { formatDate } = useFormatters();
  const { startAttempt, isStarting } = useStartAttempt('push');
  const quizId = quiz.id;
  return (
    <View style={styles.overview}>
      <View style={styles.heading}>
        <AppText
          role="heading"
          variant={
            quiz.title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'
          }
          isScaleCapped
        >
          {quiz.title}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {t('quiz.origin', {
            fileName: quiz.sourceFileName,
            date: formatDate(quiz.createdAt),
          })}
        </AppText>
      </View>
      {shortfallCount === quiz.questions.length && (
        <Notice
          title={t('quiz.shortfallTitle', { generatedCount: shortfallCount })}
          message={t('quiz.shortfallMessage')}
        />
      )}
      <Button
        icon={PlayIcon}
        label={t('quiz.start')}
        isBusy={isStarting}
        onPress={() => startAttempt({ quizId, mode: 'full' })}
      />
      <WrappingRow gap={SPACING.sm}>
        <ActionTile
          icon={LayersIcon}
          label={t('quiz.flashcards')}
          onPress={() =>
            navigation.navigate('Flashcards', { kind: 'quiz', quizId })
          }
        />
        <ExportPdfTile quiz={quiz} />
        <ActionTile
          icon={PlusIcon}
          label={t('quiz.addQuestion')}
          onPress={() =>
            navigation.navigate('QuestionEditor', { quizId, questionId: null })
          }
        />
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
  heading: { gap: 2, marginBottom: SPACING.xs },
});
