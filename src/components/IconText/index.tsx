import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { SIZE, SPACING, type TextVariant } from '../../theme/tokens';
import { AppText } from '../AppText';
import type { Icon } from '../icons';

interface Props extends ViewProps {
  icon: Icon;
  text: string;
  /** Read in place of `text` when the icon carries meaning. */
  spokenText?: string;
  color?: ColorName;
  variant?: TextVariant;
}

/** A line of small text after an icon of the same colour. */
export function IconText({
  icon: LeadingIcon,
  text,
  spokenText,
  color = 'secondaryText',
  variant = 'detail',
  style,
  ...viewProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, style]} {...viewProps}>
      <View>
        <LeadingIcon size={SIZE.smallIcon} color={colors[color]} />
      </View>
      <AppText aria-label={spokenText} variant={variant} color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm - 2,
  },
});
