import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, getScoreTone } from '../../components/Badge';
import { QuestionCard } from '../../components/QuestionCard';
import { SectionLabel } from '../../components/SectionLabel';
import { SwipeToDeleteRow } from '../../components/SwipeToDeleteRow';
import { Toggle } from '../../components/Toggle';
import type { QuizWithQuestions } from '../../domain/entities';
import {
  useSettings,
  useUpdateSettings,
} from '../../hooks/queries/useSettings';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useDeleteActions } from '../../hooks/useDeleteActions';
import type { RootNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';

interface Props {
  quiz: QuizWithQuestions;
  header: ReactElement;
}

export function QuestionList({ quiz, header }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { hideAnswers } = useSettings();
  const updateSettings = useUpdateSettings();
  const { deleteQuestion } = useDeleteActions();
  const { questions, bestScorePct } = quiz;

  return (
    <FlashList
      data={questions}
      keyExtractor={question => question.id}
      contentContainerStyle={{ paddingBottom: useBottomInset() }}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <View style={styles.toolbar}>
            <View style={styles.group}>
              <SectionLabel
                text={t('quiz.questionCount', { count: questions.length })}
              />
              {bestScorePct !== null && (
                <Badge
                  text={t('quiz.bestScore', { value: bestScorePct })}
                  tone={getScoreTone(bestScorePct)}
                />
              )}
            </View>
            <View style={[styles.group, styles.trailing]}>
              <SectionLabel text={t('quiz.hideAnswers')} />
              <Toggle
                label={t('quiz.hideAnswers')}
                isOn={hideAnswers}
                onChange={isOn => updateSettings({ hideAnswers: isOn })}
              />
            </View>
          </View>
        </View>
      }
      renderItem={({ item: question, index }) => (
        <SwipeToDeleteRow
          itemId={question.id}
          onPress={() =>
            navigation.navigate('QuestionEditor', {
              quizId: quiz.id,
              questionId: question.id,
            })
          }
          onDelete={() => deleteQuestion(quiz, question.id)}
        >
          <QuestionCard
            question={question}
            number={index + 1}
            isAnswerHidden={hideAnswers}
          />
        </SwipeToDeleteRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingBottom: SPACING.xs,
  },
  trailing: { marginLeft: 'auto' },
  group: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
