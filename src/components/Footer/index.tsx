import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';

interface Props extends ViewProps {
  /** Draws a sheet behind the content. */
  isRaised?: boolean;
}

/** A screen's main actions, in reach of the thumb and above the home bar. */
export function Footer({ isRaised, style, ...viewProps }: Props): ReactElement {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset();
  return (
    <View
      style={[
        styles.footer,
        isRaised && [styles.sheet, { backgroundColor: colors.surface }],
        { paddingBottom },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  sheet: {
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOW.floating,
  },
});
