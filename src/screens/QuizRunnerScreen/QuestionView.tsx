import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { Card } from '../../components/Card';
import { RiseIn } from '../../components/RiseIn';
import { ScrollArea } from '../../components/ScrollArea';
import { StemText } from '../../components/StemText';
import type { Choice, Question } from '../../domain/entities';
import { getCorrectChoice } from '../../domain/question';
import { fillBlanks } from '../../domain/stem';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomInset } from '../../hooks/useBottomInset';
import { SPACING } from '../../theme/tokens';
import { ChoiceButton, type ChoiceState } from './ChoiceButton';

/** A longer stem is set smaller, to keep the choices in view. */
const MAX_LARGE_STEM_LENGTH = 180;

interface Props {
  question: Question;
  pickedChoiceId: string | undefined;
  onPick(choice: Choice): void;
}

function getChoiceState(
  choice: Choice,
  pickedChoiceId: string | undefined,
): ChoiceState {
  if (pickedChoiceId === undefined) {
    return 'selectable';
  }
  if (choice.isCorrect) {
    return 'correct';
  }
  return choice.id === pickedChoiceId ? 'incorrect' : 'locked';
}

export function QuestionView({
  question,
  pickedChoiceId,
  onPick,
}: Props): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(fillBlanks(question.stem, t('question.blank')));
  const isAnswered = pickedChoiceId !== undefined;
  const isLong = question.stem.length > MAX_LARGE_STEM_LENGTH;
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const pickedChoice = useRef<View>(null);

  /** The feedback panel shrinks the viewport and could hide the pick. */
  function revealPickedChoice(viewportHeight: number): void {
    if (content.current) {
      pickedChoice.current?.measureLayout(
        content.current,
        (_x, y, _width, height) => {
          const offset = y + height + SPACING.lg - viewportHeight;
          scrollView.current?.scrollTo({ y: Math.max(0, offset) });
        },
      );
    }
  }

  return (
    <ScrollArea
      ref={scrollView}
      onLayout={event => revealPickedChoice(event.nativeEvent.layout.height)}
      contentContainerStyle={{ paddingBottom: useBottomInset() }}
    >
      <RiseIn>
        <View ref={content} collapsable={false} style={styles.content}>
          <Card style={styles.stem}>
            <StemText
              variant={isLong ? 'longStem' : 'stem'}
              stem={question.stem}
              answer={isAnswered ? getCorrectChoice(question).text : undefined}
            />
          </Card>
          {question.choices.map((choice, index) => (
            <View
              key={choice.id}
              collapsable={false}
              ref={choice.id === pickedChoiceId ? pickedChoice : undefined}
            >
              <ChoiceButton
                index={index}
                text={choice.text}
                state={getChoiceState(choice, pickedChoiceId)}
                onPress={() => onPick(choice)}
              />
            </View>
          ))}
        </View>
      </RiseIn>
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md },
  stem: { padding: SPACING.lg + SPACING.xs, marginBottom: SPACING.sm },
});
