import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import {
  CheckIcon,
  RefreshCwIcon,
  RotateCcwIcon,
  Undo2Icon,
} from '../../components/icons';
import { StudyTopBar } from '../../components/StudyTopBar';
import { WrappingRow } from '../../components/WrappingRow';
import type { Question } from '../../domain/entities';
import { SPACING } from '../../theme/tokens';
import { Flashcard } from './Flashcard';
import { RoundSummary } from './RoundSummary';
import { useFlashcardRound } from './useFlashcardRound';

interface Props {
  roundId: string;
  questions: Question[];
  /** Set for the daily review, whose backlog comes in rounds. */
  onNextRound: (() => void) | undefined;
}

export function FlashcardRound({
  roundId,
  questions,
  onNextRound,
}: Props): ReactElement {
  const { t } = useTranslation();
  const round = useFlashcardRound(roundId, questions);
  const { deck, ratings } = round;
  // Flipping belongs to one showing of a card, and `ratings` changes with each.
  const [flippedAt, setFlippedAt] = useState<boolean[] | null>(null);
  const isFlipped = flippedAt === ratings;
  const flipCard = (): void => setFlippedAt(isFlipped ? null : ratings);

  if (ratings.length === deck.length) {
    return <RoundSummary round={round} onNextRound={onNextRound} />;
  }
  const question = deck[ratings.length];
  return (
    <>
      <StudyTopBar position={ratings.length + 1} total={deck.length} />
      <Flashcard
        key={question.id}
        question={question}
        isFlipped={isFlipped}
        hasNextCard={ratings.length + 1 < deck.length}
        exitingRating={round.exitingRating}
        onFlip={flipCard}
        onRate={round.rateCard}
      />
      <Footer style={styles.footer}>
        <View style={styles.tools}>
          <IconButton
            icon={Undo2Icon}
            label={t('flashcards.undo')}
            isDisabled={round.lastReceipt === null}
            onPress={round.undoRating}
          />
          <AppText
            variant="detail"
            color="secondaryText"
            isCentered
            isScaleCapped
          >
            {t('flashcards.hint')}
          </AppText>
          <IconButton
            icon={RefreshCwIcon}
            label={t('flashcards.flip')}
            onPress={flipCard}
          />
        </View>
        <WrappingRow>
          <Button
            variant="warning"
            icon={RotateCcwIcon}
            label={t('flashcards.reviewAgain')}
            onPress={() => round.rateCard(false)}
            style={styles.ratingButton}
          />
          <Button
            variant="correct"
            icon={CheckIcon}
            label={t('flashcards.known')}
            onPress={() => round.rateCard(true)}
            style={styles.ratingButton}
          />
        </WrappingRow>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm },
  ratingButton: { paddingHorizontal: SPACING.xs },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
