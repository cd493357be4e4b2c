import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import type { Icon } from '../icons';

interface Props {
  icon: Icon;
  value: string;
  label: string;
  iconColor?: ColorName;
  iconFill?: ColorName;
}

export function StatTile({
  icon: TileIcon,
  value,
  label,
  iconColor = 'text',
  iconFill,
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.tile}
    >
      <View>
        <TileIcon
          size={SIZE.largeIcon}
          color={colors[iconColor]}
          fill={iconFill ? colors[iconFill] : 'none'}
        />
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{value}</AppText>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingRight: SPACING.xs,
  },
  texts: { flexShrink: 1 },
});
