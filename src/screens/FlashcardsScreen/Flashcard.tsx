import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RiseIn } from '../../components/RiseIn';
import type { Question } from '../../domain/entities';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';
import { CardFace } from './CardFace';
import { RatingOverlay, SORT_DISTANCE } from './RatingOverlay';
import { CARD_EXIT_DURATION_MS, type CardRating } from './useFlashcardRound';

const PAN_ACTIVATION_DISTANCE = 10;
/** A flick sorts the card if it would pass `SORT_DISTANCE` within this time. */
const FLICK_PROJECTION_SECONDS = 0.1;
const TILT_DEGREES_PER_POINT = 0.05;
const EXIT_DISTANCE_IN_WINDOW_WIDTHS = 1.3;
const MAX_CARD_HEIGHT = 540;

interface Props {
  question: Question;
  isFlipped: boolean;
  hasNextCard: boolean;
  /** Sends the card off screen: to the right if known, otherwise to the left. */
  exitingRating: CardRating | null;
  onFlip(): void;
  onRate(rating: CardRating): void;
}

export function Flashcard({
  question,
  isFlipped,
  hasNextCard,
  exitingRating,
  onFlip,
  onRate,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const exitDistance =
    useWindowDimensions().width * EXIT_DISTANCE_IN_WINDOW_WIDTHS;
  const offsetX = useSharedValue(0);

  useEffect(() => {
    const direction = exitingRating === 'known' ? 1 : -1;
    const target = exitingRating === null ? 0 : direction * exitDistance;
    offsetX.set(withTiming(target, { duration: CARD_EXIT_DURATION_MS }));
  }, [exitDistance, exitingRating, offsetX]);

  const pan = usePanGesture({
    testID: 'flashcard-pan',
    enabled: exitingRating === null,
    activeOffsetX: [-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE],
    onUpdate: event => offsetX.set(event.translationX),
    onDeactivate: event => {
      const projectedX =
        event.translationX + event.velocityX * FLICK_PROJECTION_SECONDS;
      // The effect above takes over once the rating is accepted.
      offsetX.set(withTiming(0, { duration: CARD_EXIT_DURATION_MS }));
      if (!event.canceled && Math.abs(projectedX) >= SORT_DISTANCE) {
        scheduleOnRN(onRate, projectedX > 0 ? 'known' : 'again');
      }
    },
  });
  const tap = useTapGesture({
    testID: 'flashcard-tap',
    maxDistance: PAN_ACTIVATION_DISTANCE,
    onActivate: () => scheduleOnRN(onFlip),
  });
  const gesture = useCompetingGestures(pan, tap);
  const dragStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { rotate: `${offsetX.get() * TILT_DEGREES_PER_POINT}deg` },
    ],
  }));

  return (
    <View style={styles.area}>
      <View style={styles.stack}>
        {hasNextCard && (
          <View
            style={[styles.nextCard, { backgroundColor: colors.mutedSurface }]}
          />
        )}
        <RiseIn style={styles.fill}>
          <GestureDetector gesture={gesture}>
            <Animated.View testID="flashcard" style={[styles.fill, dragStyle]}>
              <CardFace
                side="front"
                question={question}
                isFlipped={isFlipped}
              />
              <CardFace side="back" question={question} isFlipped={isFlipped} />
              <RatingOverlay
                isKnown
                label={t('flashcards.known')}
                offsetX={offsetX}
              />
              <RatingOverlay
                isKnown={false}
                label={t('flashcards.reviewAgain')}
                offsetX={offsetX}
              />
            </Animated.View>
          </GestureDetector>
        </RiseIn>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  stack: { flex: 1, maxHeight: MAX_CARD_HEIGHT },
  fill: { flex: 1 },
  nextCard: {
    position: 'absolute',
    top: SPACING.md,
    bottom: -SPACING.md,
    left: SPACING.md,
    right: SPACING.md,
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.card,
  },
});
