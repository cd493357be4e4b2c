import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SHADOW, SPACING } from '../../theme/tokens';

interface Props extends ViewProps {
  /** The navy card for a screen's most prominent content. */
  isFeatured?: boolean;
}

export function Card({ isFeatured, style, ...viewProps }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const backgroundColor = isFeatured ? colors.feature : colors.surface;
  const borderColor = isDark ? colors.border : backgroundColor;
  return (
    <View
      style={[styles.card, { backgroundColor, borderColor }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    boxShadow: SHADOW.card,
  },
});
