import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { FONT, SIZE, TYPOGRAPHY } from '../../theme/tokens';
import { CAPPED_SCALE_PROPS } from '../AppText';
import { Circle } from '../Circle';
import { MinusIcon, PlusIcon, type Icon } from '../icons';
import { PressableSurface } from '../PressableSurface';

const STEP_BUTTON_DIAMETER = 42;

interface Props {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

/** An integer in `min..max`, stepped or typed. */
export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // The typed digits can be out of range on the way to a valid number, as "2"
  // is before "25". `value` follows them, clamped.
  const [typedDigits, setTypedDigits] = useState<string | null>(null);

  function handleTyping(text: string): void {
    const digits = text.replace(/\D/g, '');
    setTypedDigits(digits);
    if (digits !== '') {
      onChange(Math.min(max, Math.max(min, Number(digits))));
    }
  }

  function renderStepButton(
    icon: Icon,
    buttonLabel: string,
    nextValue: number,
  ): ReactElement {
    const isDisabled = nextValue < min || nextValue > max;
    return (
      <PressableSurface
        aria-label={buttonLabel}
        disabled={isDisabled}
        onPress={() => {
          setTypedDigits(null);
          onChange(nextValue);
        }}
        style={styles.button}
      >
        <Circle
          diameter={STEP_BUTTON_DIAMETER}
          icon={icon}
          foreground={isDisabled ? 'track' : 'text'}
        />
      </PressableSurface>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderStepButton(MinusIcon, t('common.decrease', { label }), value - 1)}
      <TextInput
        aria-label={label}
        inputMode="numeric"
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t('common.done')}
        selectTextOnFocus
        maxLength={String(max).length}
        {...CAPPED_SCALE_PROPS}
        value={typedDigits ?? String(value)}
        onChangeText={handleTyping}
        onBlur={() => setTypedDigits(null)}
        style={[styles.input, { color: colors.text }]}
      />
      {renderStepButton(PlusIcon, t('common.increase', { label }), value + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  button: { alignItems: 'center', justifyContent: 'center' },
  input: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    padding: 0,
    textAlign: 'center',
    fontFamily: FONT.bold,
    fontSize: TYPOGRAPHY.heading.fontSize,
  },
});
