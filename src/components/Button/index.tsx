import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TONE_COLORS, type ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { Icon } from '../icons';
import { PressableSurface } from '../PressableSurface';

interface VariantColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  plain: { foreground: 'text' },
  highlight: { foreground: 'onHighlight', background: 'highlight' },
  destructive: { foreground: 'surface', background: 'incorrect' },
  correct: TONE_COLORS.correct,
  warning: TONE_COLORS.warning,
} satisfies Record<string, VariantColors>;

const DISABLED_COLORS: VariantColors = {
  foreground: 'secondaryText',
  background: 'mutedSurface',
};

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: Icon;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isBusy = false,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background, border }: VariantColors = isDisabled
    ? DISABLED_COLORS
    : VARIANTS[variant];
  return (
    <PressableSurface
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        ButtonIcon && <ButtonIcon size={SIZE.icon} color={colors[foreground]} />
      )}
      <AppText variant="subheading" color={foreground} isCentered>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
