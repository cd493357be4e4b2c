import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Footer } from '../../components/Footer';
import { IconButton } from '../../components/IconButton';
import {
  CircleCheckIcon,
  RotateCcwIcon,
  Undo2Icon,
  ZapIcon,
} from '../../components/icons';
import { LevelUpBanner } from '../../components/LevelUpBanner';
import { ProgressRing } from '../../components/ProgressRing';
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
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { SPACING } from '../../theme/tokens';
import type { RoundController } from './useFlashcardRound';

const RING_DIAMETER = 156;
const COMPACT_RING_DIAMETER = 112;

interface Props {
  round: RoundController;
  onNextRound: (() => void) | undefined;
}

export function RoundSummary({ round, onNextRound }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsShortWindow();
  const today = useToday();
  // Cached values predate the last card, so wait for the fresh ones.
  const progressQuery = useProgress();
  const progress = progressQuery.isFetchedAfterMount && progressQuery.data;
  const reviewQuery = useReviewStatus();
  const dueCount = reviewQuery.isFetchedAfterMount
    ? reviewQuery.data?.dueCount ?? 0
    : 0;

  const knownCount = round.ratings.filter(rating => rating === 'known').length;
  const againCount = round.ratings.length - knownCount;
  const outcome = againCount === 0 ? 'allKnown' : 'someLeft';
  const hasNextRound = onNextRound !== undefined && dueCount > 0;
  useAnnouncement(t(`flashcards.${outcome}Title`));

  return (
    <>
      <TopBar>
        {round.canUndo && (
          <IconButton
            icon={Undo2Icon}
            label={t('flashcards.undo')}
            onPress={round.undoRating}
          />
        )}
      </TopBar>
      <ScrollArea contentContainerStyle={styles.content}>
        <View>
          <StatusMessage
            illustration={
              <ProgressRing
                diameter={isCompact ? COMPACT_RING_DIAMETER : RING_DIAMETER}
                fraction={knownCount / round.deck.length}
                label={t('flashcards.known')}
              >
                <AppText
                  variant={isCompact ? 'subheading' : 'title'}
                  isScaleCapped
                >
                  {t('common.ratio', {
                    part: knownCount,
                    total: round.deck.length,
                  })}
                </AppText>
              </ProgressRing>
            }
            title={t(`flashcards.${outcome}Title`)}
            message={t(`flashcards.${outcome}Message`)}
          />
        </View>
        {progress && (
          <LevelUpBanner totalXp={progress.totalXp} xpEarned={round.passXp} />
        )}
        <WrappingRow>
          <View style={styles.column}>
            <StatTile
              icon={CircleCheckIcon}
              iconColor="correct"
              value={String(knownCount)}
              label={t('flashcards.known')}
            />
            <StatTile
              icon={ZapIcon}
              value={t('result.xpGain', { value: round.roundXp })}
              label={t('result.xpEarned')}
            />
          </View>
          <View style={styles.column}>
            <StatTile
              icon={RotateCcwIcon}
              iconColor="warning"
              value={String(againCount)}
              label={t('flashcards.reviewAgain')}
            />
            {progress && (
              <StreakTile dayCount={getVisibleStreak(progress, today)} />
            )}
          </View>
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
  column: { gap: SPACING.md },
});
