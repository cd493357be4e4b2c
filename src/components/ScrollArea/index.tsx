import type { ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Scrolling screen content with the standard margins. */
export function ScrollArea({
  contentContainerStyle,
  ...scrollProps
}: Props): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[scrollContentStyle, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

export const { scrollContentStyle } = StyleSheet.create({
  scrollContentStyle: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
