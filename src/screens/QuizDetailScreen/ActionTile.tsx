import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Circle } from '../../components/Circle';
import type { Icon } from '../../components/icons';
import { PressableSurface } from '../../components/PressableSurface';
import { SPACING } from '../../theme/tokens';

const ICON_CIRCLE_DIAMETER = 44;

interface Props {
  icon: Icon;
  label: string;
  isBusy?: boolean;
  onPress(): void;
}

export function ActionTile({
  icon,
  label,
  isBusy,
  onPress,
}: Props): ReactElement {
  return (
    <PressableSurface aria-busy={isBusy} onPress={() => onPress()}>
      <Card style={styles.tile}>
        <Circle
          diameter={ICON_CIRCLE_DIAMETER}
          icon={icon}
          isBusy={isBusy}
          background="accentSurface"
          foreground="onHighlight"
        />
        <AppText variant="label" isCentered style={styles.label}>
          {label}
        </AppText>
      </Card>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  label: { fontSize: 13 },
});
