import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import {
  PlusIcon,
  SearchIcon,
  SearchXIcon,
  XIcon,
} from '../../components/icons';
import { SectionLabel } from '../../components/SectionLabel';
import { StatusMessage } from '../../components/StatusMessage';
import { TextField } from '../../components/TextField';
import type { QuizSummary } from '../../database/Repository';
import { filterByTitle } from '../../domain/title';
import { useTabBarInset } from '../../hooks/useBottomInset';
import { useDeleteActions } from '../../hooks/useDeleteActions';
import type { RootNavigation } from '../../navigation/routes';
import { RADIUS, SHADOW, SIZE, SPACING } from '../../theme/tokens';
import { QuizRow } from './QuizRow';
import { ReviewCard } from './ReviewCard';

export function QuizList({
  quizzes,
}: {
  quizzes: QuizSummary[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const tabBarInset = useTabBarInset();
  const { deleteQuiz } = useDeleteActions();
  const [searchText, setSearchText] = useState('');
  const matches = useMemo(
    () => filterByTitle(quizzes, searchText),
    [quizzes, searchText],
  );

  return (
    <>
      <View style={styles.search}>
        <TextField
          icon={SearchIcon}
          label={t('library.search')}
          placeholder={t('library.search')}
          returnKeyType="search"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
          trailing={
            searchText !== '' && (
              <IconButton
                icon={XIcon}
                iconSize={SIZE.icon}
                label={t('library.clearSearch')}
                onPress={() => setSearchText('')}
              />
            )
          }
        />
      </View>
      <FlashList
        data={matches}
        keyExtractor={quiz => quiz.id}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // A new or just-studied quiz must appear at the top, not above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: tabBarInset + SIZE.button }}
        ListHeaderComponent={
          <View style={styles.header}>
            {searchText === '' && <ReviewCard />}
            {matches.length > 0 && (
              <SectionLabel
                text={t('library.quizCount', { count: matches.length })}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <StatusMessage
            icon={SearchXIcon}
            title={t('library.noMatchTitle')}
            message={t('library.noMatchMessage', { query: searchText.trim() })}
          />
        }
        renderItem={({ item: quiz }) => (
          <QuizRow
            quiz={quiz}
            onPress={() =>
              navigation.navigate('QuizDetail', { quizId: quiz.id })
            }
            onDelete={() => deleteQuiz(quiz)}
          />
        )}
      />
      <Button
        icon={PlusIcon}
        label={t('library.import')}
        onPress={() => navigation.navigate('Import')}
        style={[styles.importButton, { bottom: tabBarInset }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  importButton: {
    position: 'absolute',
    right: SPACING.lg,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    borderRadius: RADIUS.round,
    boxShadow: SHADOW.floating,
  },
});
