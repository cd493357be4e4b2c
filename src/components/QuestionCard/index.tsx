import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GeneratedQuestion } from '../../domain/entities';
import { getCorrectChoice } from '../../domain/question';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Circle } from '../Circle';
import { CircleCheckIcon, EyeOffIcon } from '../icons';
import { IconText } from '../IconText';
import { StemText } from '../StemText';

const NUMBER_DIAMETER = 30;

interface Props {
  question: GeneratedQuestion;
  /** 1-based position in the quiz. */
  number: number;
  isAnswerHidden?: boolean;
}

export function QuestionCard({
  question,
  number,
  isAnswerHidden,
}: Props): ReactElement {
  const { t } = useTranslation();
  const answer = getCorrectChoice(question).text;
  return (
    <Card style={styles.card}>
      <Circle diameter={NUMBER_DIAMETER} text={String(number)} />
      <View style={styles.content}>
        <StemText stem={question.stem} />
        <View style={styles.answerRow}>
          {isAnswerHidden ? (
            <IconText icon={EyeOffIcon} text={t('question.answerHidden')} />
          ) : (
            <IconText
              icon={CircleCheckIcon}
              text={answer}
              spokenText={t('question.answerIs', { answer })}
              color="correct"
              variant="label"
            />
          )}
          {question.sourcePage !== null && (
            <AppText variant="caption" color="secondaryText">
              {t('question.pageShort', { page: question.sourcePage })}
            </AppText>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md + 2 },
  content: { flex: 1, gap: SPACING.sm },
  answerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
