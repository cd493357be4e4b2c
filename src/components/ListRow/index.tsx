import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { ChevronRightIcon, type Icon } from '../icons';
import { PressableSurface } from '../PressableSurface';

interface Props {
  title: string;
  subtitle?: string;
  icon?: Icon;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** Makes the row a button. A row has either this or `children`. */
  onPress?(): void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon: RowIcon,
  isDestructive = false,
  isBusy = false,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = isDestructive ? 'incorrect' : 'text';
  const description = (
    <View style={[styles.description, !onPress && styles.unshrinkable]}>
      {RowIcon && (
        <View>
          <RowIcon size={SIZE.icon} color={colors[color]} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="option" color={color}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="detail" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  );

  if (!onPress) {
    return (
      <View style={[styles.row, styles.wrapping]}>
        {description}
        <View style={styles.controls}>{children}</View>
      </View>
    );
  }
  return (
    <PressableSurface
      aria-busy={isBusy}
      onPress={() => onPress()}
      style={styles.row}
    >
      {description}
      <View>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.text} />
        ) : (
          !isDestructive && (
            <ChevronRightIcon size={SIZE.icon} color={colors.secondaryText} />
          )
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.button,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  description: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  // Yoga gives a lone flexible child a basis of 0, so the row would never wrap.
  unshrinkable: { flexShrink: 0, maxWidth: '100%' },
  texts: { flexShrink: 1 },
  controls: {
    marginLeft: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
});
