import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { ColorName } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Circle } from '../Circle';
import type { Icon } from '../icons';

const ICON_CIRCLE_DIAMETER = 104;
const COMPACT_ICON_CIRCLE_DIAMETER = 64;

interface Props {
  title: string;
  message: string;
  icon?: Icon;
  iconColor?: ColorName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  /** Actions under the message. */
  children?: ReactNode;
}

/** The centred layout of every empty, error and completion state. */
export function StatusMessage({
  title,
  message,
  icon,
  iconColor = 'text',
  illustration,
  children,
}: Props): ReactElement {
  const isCompact = useIsShortWindow();
  return (
    <View style={[styles.status, isCompact && styles.compact]}>
      <View
        aria-hidden
        style={[styles.picture, isCompact && styles.compactPicture]}
      >
        {illustration ?? (
          <Circle
            diameter={
              isCompact ? COMPACT_ICON_CIRCLE_DIAMETER : ICON_CIRCLE_DIAMETER
            }
            icon={icon}
            background="surface"
            foreground={iconColor}
          />
        )}
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  picture: { alignItems: 'center', marginBottom: SPACING.lg },
  compact: { padding: 0 },
  compactPicture: { marginBottom: 0 },
  actions: { gap: SPACING.sm, marginTop: SPACING.lg },
});
