import type { ReactElement } from 'react';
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
        isFlipped={round.isFlipped}
        hasNextCard={ratings.length + 1 < deck.length}
        exitingRating={round.exitingRating}
        onFlip={round.flipCard}
        onRate={round.rateCard}
      />
      <Footer style={styles.footer}>
        <View style={styles.tools}>
          <IconButton
            icon={Undo2Icon}
            label={t('flashcards.undo')}
            isDisabled={!round.canUndo}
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
            onPress={round.flipCard}
          />
        </View>
        <WrappingRow>
          <Button
            variant="warning"
            icon={RotateCcwIcon}
            label={t('flashcards.reviewAgain')}
            onPress={() => round.rateCard('again')}
            style={styles.ratingButton}
          />
          <Button
            variant="correct"
            icon={CheckIcon}
            label={t('flashcards.known')}
            onPress={() => round.rateCard('known')}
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
