import type { ReactElement } from 'react';
// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is the themed wrapper.
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import {
  MAX_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from '../../theme/tokens';

/** The `testID` tells the large-text screenshots which text not to double. */
export const CAPPED_SCALE_PROPS = {
  maxFontSizeMultiplier: MAX_FONT_SCALE.capped,
  testID: 'scale-capped-text',
};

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
      maxFontSizeMultiplier={MAX_FONT_SCALE.normal}
      {...(isScaleCapped && CAPPED_SCALE_PROPS)}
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
