import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FlameIcon, ZapIcon } from '../../components/icons';
import { PressableSurface } from '../../components/PressableSurface';
import type { Progress } from '../../domain/entities';
import { calculateLevel } from '../../domain/scoring';
import { getVisibleStreak } from '../../domain/streak';
import { useToday } from '../../hooks/queries/useToday';
import type { RootNavigation } from '../../navigation/routes';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';

export function ProgressChips({
  progress,
}: {
  progress: Progress;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation<RootNavigation>();
  const streak = getVisibleStreak(progress, useToday());
  const levelText = t('library.levelChip', {
    level: calculateLevel(progress.totalXp),
  });
  const chipStyle = [styles.chip, { backgroundColor: colors.surface }];
  return (
    <PressableSurface
      onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      style={styles.chips}
    >
      <View style={chipStyle}>
        <FlameIcon
          size={SIZE.smallIcon}
          color={streak > 0 ? colors.flame : colors.secondaryText}
          fill={streak > 0 ? colors.highlight : 'none'}
        />
        <AppText
          aria-label={t('library.streakLabel', { count: streak })}
          variant="label"
          isScaleCapped
        >
          {streak}
        </AppText>
      </View>
      <View style={chipStyle}>
        <ZapIcon size={SIZE.smallIcon} color={colors.text} />
        <AppText variant="label" isScaleCapped>
          {levelText}
        </AppText>
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md - 2,
    paddingVertical: SPACING.sm - 1,
    borderRadius: RADIUS.round,
  },
});
