import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import { BookOpenIcon, InfoIcon, PencilIcon } from '../../components/icons';
import { IconText } from '../../components/IconText';
import { RiseIn } from '../../components/RiseIn';
import type { Question } from '../../domain/entities';
import { getCorrectChoice } from '../../domain/question';
import { hasBlank } from '../../domain/stem';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { SIZE, SPACING } from '../../theme/tokens';

interface Props {
  question: Question;
  isCorrect: boolean;
  isQuestionEdited: boolean;
  nextLabel: string;
  isBusy: boolean;
  onNext(): void;
  onEdit(): void;
}

export function FeedbackPanel({
  question,
  isCorrect,
  isQuestionEdited,
  nextLabel,
  isBusy,
  onNext,
  onEdit,
}: Props): ReactElement {
  const { t } = useTranslation();
  const verdict = isCorrect ? 'correct' : 'incorrect';
  const answerText = t('question.answerIs', {
    answer: getCorrectChoice(question).text,
  });
  useAnnouncement(`${t(`runner.${verdict}`)}. ${answerText}`);

  return (
    <RiseIn distance={SPACING.xxxl} style={styles.panel}>
      <Footer isRaised style={styles.footer}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.details}>
          <View style={styles.heading}>
            <View style={styles.verdict}>
              <AppText role="heading" variant="heading" color={verdict}>
                {t(`runner.${verdict}`)}
              </AppText>
              {question.sourcePage !== null && (
                <IconText
                  icon={BookOpenIcon}
                  variant="caption"
                  text={t('question.page', { page: question.sourcePage })}
                />
              )}
            </View>
            <IconButton
              icon={PencilIcon}
              iconSize={SIZE.icon}
              label={t('editor.editTitle')}
              onPress={onEdit}
            />
          </View>
          {(!isCorrect || !hasBlank(question.stem)) && (
            <AppText variant="label">{answerText}</AppText>
          )}
          {question.explanation !== '' && (
            <AppText variant="detail" color="secondaryText">
              {question.explanation}
            </AppText>
          )}
          {isQuestionEdited && (
            <IconText icon={InfoIcon} text={t('runner.editedNote')} />
          )}
        </ScrollView>
        <Button label={nextLabel} isBusy={isBusy} onPress={onNext} />
      </Footer>
    </RiseIn>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '45%' },
  footer: { flexShrink: 1, paddingTop: SPACING.sm },
  details: { gap: SPACING.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  verdict: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
