import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CircleCheckIcon } from '../../components/icons';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { TopBar } from '../../components/TopBar';
import type { Repository } from '../../database/Repository';
import type { Question } from '../../domain/entities';
import { useRepository } from '../../hooks/queries/useRepository';
import type { DeckSource, RootScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/ServicesContext';
import { FlashcardRound } from './FlashcardRound';

async function readDeck(
  repository: Repository,
  source: DeckSource,
): Promise<Question[]> {
  switch (source.kind) {
    case 'quiz':
      return (await repository.getQuiz(source.quizId))?.questions ?? [];
    case 'due':
      return repository.listDueQuestions();
    case 'weakest':
      return repository.listWeakestQuestions();
  }
}

export function FlashcardsScreen({
  navigation,
  route,
}: RootScreenProps<'Flashcards'>): ReactElement {
  const { t } = useTranslation();
  const { createId } = useServices();
  const repository = useRepository();
  const [roundId, setRoundId] = useState(createId);
  // A snapshot for the round: sorting a card must not reload the deck.
  const deckQuery = useQuery({
    queryKey: ['deck', roundId],
    queryFn: () => readDeck(repository, route.params),
    staleTime: 'static',
    gcTime: 0,
  });

  if (deckQuery.data?.length) {
    return (
      <Screen>
        <FlashcardRound
          key={roundId}
          roundId={roundId}
          questions={deckQuery.data}
          onNextRound={
            route.params.kind === 'due'
              ? () => setRoundId(createId())
              : undefined
          }
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <TopBar />
      {deckQuery.data ? (
        <StatusMessage
          icon={CircleCheckIcon}
          iconColor="correct"
          title={t('review.upToDate')}
          message={t('review.nothingDue')}
        >
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </StatusMessage>
      ) : (
        <QueryFallback queries={[deckQuery]} skeletonHeights={[440]} />
      )}
    </Screen>
  );
}
