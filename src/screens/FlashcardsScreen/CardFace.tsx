import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { BookOpenIcon } from '../../components/icons';
import { IconText } from '../../components/IconText';
import { StemText } from '../../components/StemText';
import type { Question } from '../../domain/entities';
import { getCorrectChoice } from '../../domain/question';
import { fillBlanks } from '../../domain/stem';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATION_MS, RADIUS, SHADOW, SPACING } from '../../theme/tokens';

const PERSPECTIVE = 1200;
/** A longer answer is set smaller. */
const MAX_LARGE_ANSWER_LENGTH = 40;

interface Props {
  side: 'front' | 'back';
  question: Question;
  isFlipped: boolean;
}

function BackContent({ question }: { question: Question }): ReactElement {
  const { t } = useTranslation();
  const answer = getCorrectChoice(question).text;
  return (
    <>
      <AppText
        variant={answer.length > MAX_LARGE_ANSWER_LENGTH ? 'heading' : 'answer'}
        isCentered
      >
        {answer}
      </AppText>
      <StemText
        stem={question.stem}
        answer={answer}
        color="secondaryText"
        isCentered
      />
      {question.explanation !== '' && (
        <AppText variant="detail" isCentered>
          {question.explanation}
        </AppText>
      )}
      {question.sourcePage !== null && (
        <IconText
          icon={BookOpenIcon}
          variant="caption"
          text={t('question.page', { page: question.sourcePage })}
        />
      )}
    </>
  );
}

export function CardFace({ side, question, isFlipped }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isBack = side === 'back';
  const isShowing = isBack === isFlipped;

  const spokenText = isBack
    ? t('question.answerIs', { answer: getCorrectChoice(question).text })
    : fillBlanks(question.stem, t('question.blank'));
  useAnnouncement(isShowing ? spokenText : null);

  const hiddenAngle = isBack ? -180 : 180;
  const angle = useDerivedValue(() =>
    withTiming(isShowing ? 0 : hiddenAngle, { duration: DURATION_MS.slow }),
  );
  // Opacity rather than `backfaceVisibility`, which Android ignores for shadows.
  const flipStyle = useAnimatedStyle(() => ({
    opacity: Math.abs(angle.get()) < 90 ? 1 : 0,
    transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
  }));

  return (
    <Animated.View
      aria-hidden={!isShowing}
      style={[
        styles.face,
        !isShowing && styles.hidden,
        { backgroundColor: colors.surface, borderColor: colors.cardBorder },
        flipStyle,
      ]}
    >
      <ScrollView
        // A bounce on iOS would compete with the swipe.
        alwaysBounceVertical={false}
        tabIndex={isShowing ? 0 : -1}
        contentContainerStyle={styles.content}
      >
        {isBack ? (
          <BackContent question={question} />
        ) : (
          <StemText variant="stem" stem={question.stem} isCentered />
        )}
      </ScrollView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  face: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
  hidden: { pointerEvents: 'none' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
