import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { DURATION_MS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Circle } from '../Circle';
import type { Icon } from '../icons';

const ICON_CIRCLE_DIAMETER = 56;

export interface DialogContentProps {
  title: string;
  message?: string;
  icon?: Icon;
  isDestructive?: boolean;
  children: ReactNode;
}

/** The heading and spacing of a dialog or sheet. */
export function DialogContent({
  title,
  message,
  icon,
  isDestructive,
  children,
}: DialogContentProps): ReactElement {
  const { moveScreenReaderFocus } = useServices();
  const heading = useRef<View>(null);
  useEffect(() => {
    // A screen reader cannot focus a view that is still transparent.
    const timeout = setTimeout(
      () => heading.current && moveScreenReaderFocus(heading.current),
      DURATION_MS.slow,
    );
    return () => clearTimeout(timeout);
  }, [moveScreenReaderFocus]);

  return (
    <View role="dialog" aria-label={title} style={styles.content}>
      <View ref={heading} accessible style={styles.heading}>
        {icon && (
          <Circle
            diameter={ICON_CIRCLE_DIAMETER}
            icon={icon}
            background={isDestructive ? 'incorrectSurface' : 'accentSurface'}
            foreground={isDestructive ? 'incorrect' : 'onHighlight'}
          />
        )}
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message && (
          <AppText color="secondaryText" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl - SPACING.xs,
    paddingTop: SPACING.xl,
  },
  heading: { alignItems: 'center', gap: SPACING.sm },
});
