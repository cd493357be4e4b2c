import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { AwardIcon, ChartColumnIcon } from '../../components/icons';
import { LevelCard } from '../../components/LevelCard';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { StatTile } from '../../components/StatTile';
import { StatusMessage } from '../../components/StatusMessage';
import { StreakTile } from '../../components/StreakTile';
import { TabTitleBar } from '../../components/TabTitleBar';
import { WrappingRow } from '../../components/WrappingRow';
import type { StudyHistory } from '../../database/Repository';
import type { Progress } from '../../domain/entities';
import { getVisibleStreak } from '../../domain/streak';
import { useProgress, useStudyHistory } from '../../hooks/queries/useReads';
import { useToday } from '../../hooks/queries/useToday';
import { useTabBarInset } from '../../hooks/useBottomInset';
import type { RootNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/tokens';
import { AttemptChart } from './AttemptChart';
import { AttemptRow } from './AttemptRow';

interface ContentProps {
  progress: Progress;
  history: StudyHistory;
}

function ProgressContent({ progress, history }: ContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const streak = getVisibleStreak(progress, useToday());
  return (
    <FlashList
      tabIndex={0}
      data={history.recentAttempts}
      keyExtractor={attempt => attempt.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: useTabBarInset() }}
      ListHeaderComponent={
        <View style={styles.header}>
          <LevelCard totalXp={progress.totalXp} />
          <WrappingRow>
            <StreakTile dayCount={streak} />
            <StatTile
              icon={AwardIcon}
              value={t('progress.days', { count: progress.longestStreak })}
              label={t('progress.longestStreak')}
            />
          </WrappingRow>
          {history.recentAttempts.length > 0 && (
            <>
              <AttemptChart days={history.dailyAttemptCounts} />
              <SectionLabel text={t('progress.recentAttempts')} />
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          <StatusMessage
            icon={ChartColumnIcon}
            title={
              progress.totalXp === 0
                ? t('progress.emptyTitle')
                : t('progress.noAttemptsTitle')
            }
            message={t('progress.emptyMessage')}
          >
            <Button
              label={t('progress.openLibrary')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Library' })}
            />
          </StatusMessage>
        </View>
      }
      renderItem={({ item: attempt }) => (
        <AttemptRow
          attempt={attempt}
          onPress={() =>
            navigation.navigate('QuizDetail', { quizId: attempt.quizId })
          }
        />
      )}
    />
  );
}

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const progressQuery = useProgress();
  const historyQuery = useStudyHistory();
  return (
    <Screen>
      <TabTitleBar title={t('progress.title')} />
      {progressQuery.data && historyQuery.data ? (
        <ProgressContent
          progress={progressQuery.data}
          history={historyQuery.data}
        />
      ) : (
        <QueryFallback
          queries={[progressQuery, historyQuery]}
          skeletonHeights={[112, 70, 180, 70]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  empty: { padding: SPACING.lg },
});
