import type { ReactElement } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is the themed wrapper.
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { TYPOGRAPHY, type TextVariant } from '../../theme/tokens';

/** The system font scale applies up to these factors. */
const MAX_FONT_SCALE = 2;
const MAX_CAPPED_FONT_SCALE = 1.2;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** For text that is already large or sits inside a shape of fixed size. */
  isScaleCapped?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isScaleCapped = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={
        isScaleCapped ? MAX_CAPPED_FONT_SCALE : MAX_FONT_SCALE
      }
      testID={isScaleCapped ? 'scale-capped-text' : undefined}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
