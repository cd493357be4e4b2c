import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SparklesIcon } from '../../components/icons';
import { IconText } from '../../components/IconText';
import { PressableSurface } from '../../components/PressableSurface';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';

const MAX_CHIP_WIDTH = 240;

interface Props {
  suggestions: string[];
  onSelect(suggestion: string): void;
}

export function SuggestionChips({
  suggestions,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.suggestions}>
      <IconText
        icon={SparklesIcon}
        text={t('editor.suggestions')}
        variant="caption"
      />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {suggestions.map(suggestion => (
          <PressableSurface
            key={suggestion}
            aria-label={t('editor.useSuggestion', { suggestion })}
            onPress={() => onSelect(suggestion)}
            style={styles.target}
          >
            <View
              style={[styles.chip, { backgroundColor: colors.accentSurface }]}
            >
              <AppText variant="label" color="onHighlight" numberOfLines={1}>
                {suggestion}
              </AppText>
            </View>
          </PressableSurface>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    marginTop: SPACING.xs,
    marginLeft: SIZE.touchTarget - SPACING.xs,
    marginRight: -SPACING.lg,
  },
  chips: { gap: SPACING.sm, paddingRight: SPACING.lg },
  target: { justifyContent: 'center' },
  chip: {
    maxWidth: MAX_CHIP_WIDTH,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.round,
  },
});
