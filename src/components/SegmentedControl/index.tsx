import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { PressableSurface } from '../PressableSurface';
import { Section } from '../Section';
import { WrappingRow } from '../WrappingRow';

interface Props<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: Props<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <Section label={label}>
      <View role="radiogroup" aria-label={label}>
        <WrappingRow gap={SPACING.sm}>
          {values.map(value => {
            const isSelected = value === selectedValue;
            return (
              <PressableSurface
                key={value}
                role="radio"
                aria-checked={isSelected}
                onPress={() => onSelect(value)}
                style={[
                  styles.segment,
                  {
                    backgroundColor: colors[isSelected ? 'primary' : 'surface'],
                    borderColor: colors[isSelected ? 'primary' : 'border'],
                  },
                ]}
              >
                <AppText
                  variant="label"
                  color={isSelected ? 'onPrimary' : 'text'}
                  isCentered
                >
                  {getLabel(value)}
                </AppText>
              </PressableSurface>
            );
          })}
        </WrappingRow>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  segment: {
    justifyContent: 'center',
    padding: SPACING.xs - 1,
    borderWidth: 1,
    borderRadius: RADIUS.segment,
  },
});
