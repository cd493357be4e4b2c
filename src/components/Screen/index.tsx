import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/ThemeProvider';
import { SIZE, SPACING } from '../../theme/tokens';

interface Props {
  children?: ReactNode;
}

/**
 * The background and the content column, clear of the top and side insets.
 * The bottom inset belongs to whatever ends the screen: a list or a `Footer`.
 */
export function Screen({ children }: Props): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[styles.screen, { backgroundColor: colors.backgroundMiddle }]}>
      {/* Dark is one colour, and Android keeps a bitmap for each SVG. */}
      {!isDark && (
        <Svg aria-hidden width="100%" height="100%" style={styles.background}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.backgroundTop} />
              <Stop offset="0.3" stopColor={colors.backgroundMiddle} />
              <Stop offset="1" stopColor={colors.backgroundBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      )}
      <View
        style={[
          styles.column,
          {
            marginTop: Math.max(insets.top, SPACING.sm),
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  background: { position: 'absolute' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: SIZE.maxContentWidth + 2 * SPACING.lg,
    alignSelf: 'center',
  },
});
