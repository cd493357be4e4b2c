import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, type TextVariant } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { Icon } from '../icons';

const ICON_TO_DIAMETER_RATIO = 0.5;

interface Props {
  diameter: number;
  background?: ColorName;
  foreground?: ColorName;
  icon?: Icon;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
  text?: string;
  textVariant?: TextVariant;
}

/** A filled circle around an icon or a few characters. */
export function Circle({
  diameter,
  background = 'mutedSurface',
  foreground = 'text',
  icon: CircleIcon,
  isBusy,
  text,
  textVariant = 'badge',
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        {
          minWidth: diameter,
          height: diameter,
          backgroundColor: colors[background],
        },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {CircleIcon && !isBusy && (
        <CircleIcon
          size={diameter * ICON_TO_DIAMETER_RATIO}
          color={colors[foreground]}
        />
      )}
      {text !== undefined && (
        <AppText variant={textVariant} color={foreground} isScaleCapped>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
