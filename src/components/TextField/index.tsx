import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import {
  MAX_FONT_SCALE,
  RADIUS,
  SIZE,
  SPACING,
  TYPOGRAPHY,
} from '../../theme/tokens';
import { FieldError } from '../FieldError';
import type { Icon } from '../icons';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name. Show it with `Section` unless the context does. */
  label: string;
  error?: string;
  icon?: Icon;
  trailing?: ReactNode;
  isMarkedCorrect?: boolean;
  minHeight?: number;
  onFocus?(): void;
}

function getBorderColor(
  hasError: boolean,
  isMarkedCorrect: boolean,
  isFocused: boolean,
): ColorName {
  if (hasError) {
    return 'incorrect';
  }
  if (isMarkedCorrect) {
    return 'correct';
  }
  return isFocused ? 'primary' : 'border';
}

export function TextField({
  label,
  error,
  icon: LeadingIcon,
  trailing,
  isMarkedCorrect = false,
  minHeight = SIZE.button,
  onFocus,
  ...inputProps
}: Props): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor =
    colors[getBorderColor(error !== undefined, isMarkedCorrect, isFocused)];
  const backgroundColor =
    colors[isMarkedCorrect ? 'correctSurface' : 'surface'];
  return (
    <View style={styles.field}>
      <View style={[styles.box, { borderColor, backgroundColor }]}>
        {LeadingIcon && (
          <View style={styles.icon}>
            <LeadingIcon size={SIZE.icon} color={colors.secondaryText} />
          </View>
        )}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE.normal}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            { minHeight, color: colors.text },
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  icon: { marginLeft: SPACING.lg, marginRight: -SPACING.xs },
  // No line height: iOS misplaces the text of a one-line input that has one.
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md + 2,
    paddingBottom: SPACING.md + 2,
  },
  multilineInput: {
    lineHeight: TYPOGRAPHY.body.lineHeight,
    textAlignVertical: 'top',
  },
});
