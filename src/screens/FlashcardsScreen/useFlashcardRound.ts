import { useState } from 'react';
import type { CardRatingReceipt } from '../../database/Repository';
import type { Question } from '../../domain/entities';
import { useWrite } from '../../hooks/queries/useWrite';
import { useServices } from '../../services/ServicesContext';
import { DURATION_MS } from '../../theme/tokens';

export const CARD_EXIT_DURATION_MS = DURATION_MS.normal;

interface RoundState {
  /** The cards of the current pass: all at first, then the repeated ones. */
  deck: Question[];
  /** Whether each sorted card of `deck` was known. */
  ratings: boolean[];
  xpEarned: number;
  /** Set while the last rating can be undone. */
  lastReceipt: CardRatingReceipt | null;
}

export interface FlashcardRound extends RoundState {
  /** The rating of the card that is leaving the screen, or null. */
  exitingRating: boolean | null;
  rateCard(isKnown: boolean): void;
  undoRating(): void;
  repeatUnknownCards(): void;
}

export function useFlashcardRound(
  roundId: string,
  questions: Question[],
): FlashcardRound {
  const { playHaptic } = useServices();
  const [exitingRating, setExitingRating] = useState<boolean | null>(null);
  const [state, setState] = useState<RoundState>({
    deck: questions,
    ratings: [],
    xpEarned: 0,
    lastReceipt: null,
  });
  const { deck, ratings, xpEarned, lastReceipt } = state;

  // One write for both actions, so that they cannot overlap.
  const write = useWrite(async (repository, action: boolean | 'undo') => {
    if (action !== 'undo') {
      await sortCard(action, questionId =>
        repository.rateCard({ roundId, questionId, isKnown: action }),
      );
    } else if (lastReceipt) {
      await repository.undoCardRating(lastReceipt);
      setState({
        deck,
        ratings: ratings.slice(0, -1),
        xpEarned: xpEarned - lastReceipt.xpEarned,
        lastReceipt: null,
      });
    }
  });

  async function sortCard(
    isKnown: boolean,
    storeRating: (questionId: string) => Promise<CardRatingReceipt>,
  ): Promise<void> {
    setExitingRating(isKnown);
    playHaptic('selection');
    try {
      const [receipt] = await Promise.all([
        storeRating(deck[ratings.length].id),
        new Promise(resolve => setTimeout(resolve, CARD_EXIT_DURATION_MS)),
      ]);
      setState({
        deck,
        ratings: [...ratings, isKnown],
        xpEarned: xpEarned + receipt.xpEarned,
        lastReceipt: receipt,
      });
    } finally {
      setExitingRating(null);
    }
  }

  return {
    ...state,
    exitingRating,
    rateCard: write.run,
    undoRating: () => write.run('undo'),
    repeatUnknownCards: () =>
      setState({
        deck: deck.filter((_, index) => !ratings[index]),
        ratings: [],
        xpEarned,
        lastReceipt: null,
      }),
  };
}
