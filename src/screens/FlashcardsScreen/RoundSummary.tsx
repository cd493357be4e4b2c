import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import {
  CircleCheckIcon,
  LayersIcon,
  RotateCcwIcon,
  Undo2Icon,
  ZapIcon,
} from '../../components/icons';
import { LevelUpBanner } from '../../components/LevelUpBanner';
import { ScrollArea } from '../../components/ScrollArea';
import { StatTile } from '../../components/StatTile';
import { StatusMessage } from '../../components/StatusMessage';
import { StreakTile } from '../../components/StreakTile';
import { TopBar } from '../../components/TopBar';
import { WrappingRow } from '../../components/WrappingRow';
import { getVisibleStreak } from '../../domain/streak';
import { useProgress, useReviewStatus } from '../../hooks/queries/useReads';
import { useToday } from '../../hooks/queries/useToday';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { FlashcardRound } from './useFlashcardRound';

interface Props {
  round: FlashcardRound;
  onNextRound: (() => void) | undefined;
}

export function RoundSummary({ round, onNextRound }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  // Cached values predate the last card, so wait for the fresh ones.
  const progressQuery = useProgress();
  const progress = progressQuery.isFetchedAfterMount && progressQuery.data;
  const reviewQuery = useReviewStatus();
  const dueCount = reviewQuery.isFetchedAfterMount
    ? reviewQuery.data?.dueCount ?? 0
    : 0;

  const knownCount = round.ratings.filter(Boolean).length;
  const againCount = round.ratings.length - knownCount;
  const outcome = againCount === 0 ? 'allKnown' : 'someLeft';
  const hasNextRound = onNextRound !== undefined && dueCount > 0;
  useAnnouncement(t(`flashcards.${outcome}Title`));

  return (
    <>
      <TopBar>
        {round.lastReceipt && (
          <IconButton
            icon={Undo2Icon}
            label={t('flashcards.undo')}
            onPress={round.undoRating}
          />
        )}
      </TopBar>
      <ScrollArea contentContainerStyle={styles.content}>
        <StatusMessage
          icon={againCount === 0 ? CircleCheckIcon : LayersIcon}
          iconColor={againCount === 0 ? 'correct' : 'text'}
          title={t(`flashcards.${outcome}Title`)}
          message={t(`flashcards.${outcome}Message`)}
        />
        {progress && (
          <LevelUpBanner totalXp={progress.totalXp} xpEarned={round.xpEarned} />
        )}
        <WrappingRow>
          <StatTile
            icon={CircleCheckIcon}
            iconColor="correct"
            value={String(knownCount)}
            label={t('flashcards.known')}
          />
          <StatTile
            icon={RotateCcwIcon}
            iconColor="warning"
            value={String(againCount)}
            label={t('flashcards.reviewAgain')}
          />
        </WrappingRow>
        <WrappingRow>
          <StatTile
            icon={ZapIcon}
            value={t('result.xpGain', { value: round.xpEarned })}
            label={t('result.xpEarned')}
          />
          {progress && (
            <StreakTile dayCount={getVisibleStreak(progress, today)} />
          )}
        </WrappingRow>
      </ScrollArea>
      <Footer>
        {againCount > 0 && (
          <Button
            label={t('flashcards.repeat', { count: againCount })}
            onPress={round.repeatUnknownCards}
          />
        )}
        {hasNextRound && (
          <Button
            variant={againCount > 0 ? 'secondary' : 'primary'}
            label={t('review.nextRound', { dueCount })}
            onPress={onNextRound}
          />
        )}
        <Button
          variant={againCount > 0 || hasNextRound ? 'secondary' : 'primary'}
          label={t('common.done')}
          onPress={navigation.goBack}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
