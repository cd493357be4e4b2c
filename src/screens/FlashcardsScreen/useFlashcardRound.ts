import { useState } from 'react';
import type { CardRatingReceipt, Repository } from '../../database/Repository';
import type { Question } from '../../domain/entities';
import { useWrite } from '../../hooks/queries/useWrite';
import { useServices } from '../../services/ServicesContext';
import { DURATION_MS } from '../../theme/tokens';

export const CARD_EXIT_DURATION_MS = DURATION_MS.normal;

export type CardRating = 'known' | 'again';

/** One pass over the cards: all of them at first, then the repeated ones. */
interface Pass {
  deck: Question[];
  /** One entry for each card of `deck` that has been rated. */
  ratedCards: { rating: CardRating; receipt: CardRatingReceipt }[];
  earlierPassesXp: number;
}

export interface RoundController {
  deck: Question[];
  ratings: CardRating[];
  passXp: number;
  roundXp: number;
  isFlipped: boolean;
  canUndo: boolean;
  /** The rating of the card that is leaving the screen. */
  exitingRating: CardRating | null;
  flipCard(): void;
  rateCard(rating: CardRating): void;
  undoRating(): void;
  repeatUnknownCards(): void;
}

export function useFlashcardRound(
  roundId: string,
  questions: Question[],
): RoundController {
  const { playHaptic } = useServices();
  const [pass, setPass] = useState<Pass>({
    deck: questions,
    ratedCards: [],
    earlierPassesXp: 0,
  });
  const [isFlipped, setIsFlipped] = useState(false);
  const [canUndo, setCanUndo] = useState(false);
  const [exitingRating, setExitingRating] = useState<CardRating | null>(null);

  const { deck, ratedCards } = pass;
  const ratings = ratedCards.map(card => card.rating);
  const passXp = ratedCards.reduce(
    (sum, card) => sum + card.receipt.xpEarned,
    0,
  );
  const roundXp = pass.earlierPassesXp + passXp;

  function showCard(nextPass: Pass, isUndoable: boolean): void {
    setPass(nextPass);
    setIsFlipped(false);
    setCanUndo(isUndoable);
  }

  async function storeRating(
    repository: Repository,
    rating: CardRating,
  ): Promise<void> {
    setExitingRating(rating);
    playHaptic('selection');
    try {
      const [receipt] = await Promise.all([
        repository.rateCard({
          roundId,
          questionId: deck[ratedCards.length].id,
          isKnown: rating === 'known',
        }),
        new Promise(resolve => setTimeout(resolve, CARD_EXIT_DURATION_MS)),
      ]);
      showCard(
        { ...pass, ratedCards: [...ratedCards, { rating, receipt }] },
        true,
      );
    } finally {
      setExitingRating(null);
    }
  }

  async function revertRating(repository: Repository): Promise<void> {
    await repository.undoCardRating(ratedCards[ratedCards.length - 1].receipt);
    showCard({ ...pass, ratedCards: ratedCards.slice(0, -1) }, false);
  }

  // Rating and undoing share one write, so that they cannot overlap.
  const write = useWrite((repository, action: CardRating | 'undo') =>
    action === 'undo'
      ? revertRating(repository)
      : storeRating(repository, action),
  );

  return {
    deck,
    ratings,
    passXp,
    roundXp,
    isFlipped,
    canUndo,
    exitingRating,
    flipCard: () => setIsFlipped(!isFlipped),
    rateCard: write.run,
    undoRating: () => write.run('undo'),
    repeatUnknownCards: () =>
      showCard(
        {
          deck: deck.filter((_, index) => ratings[index] === 'again'),
          ratedCards: [],
          earlierPassesXp: roundXp,
        },
        false,
      ),
  };
}
