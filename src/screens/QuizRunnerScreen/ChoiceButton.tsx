import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Circle } from '../../components/Circle';
import { CheckIcon, XIcon } from '../../components/icons';
import { PressableSurface } from '../../components/PressableSurface';
import { TONE_COLORS } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';

const MARKER_DIAMETER = 30;
const CHOICE_LETTERS = 'ABCDEF';

export type ChoiceState = 'selectable' | 'locked' | 'correct' | 'incorrect';

interface Props {
  index: number;
  text: string;
  state: ChoiceState;
  onPress(): void;
}

export function ChoiceButton({
  index,
  text,
  state,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const verdict = state === 'correct' || state === 'incorrect' ? state : null;
  const backgroundColor =
    colors[verdict ? TONE_COLORS[verdict].background : 'surface'];
  return (
    <PressableSurface
      testID="choice"
      disabled={state !== 'selectable'}
      onPress={onPress}
      style={[
        styles.choice,
        { backgroundColor, borderColor: colors[verdict ?? 'border'] },
      ]}
    >
      <View aria-hidden>
        {verdict ? (
          <Circle
            diameter={MARKER_DIAMETER}
            icon={verdict === 'correct' ? CheckIcon : XIcon}
            background={verdict}
            foreground="surface"
          />
        ) : (
          <Circle diameter={MARKER_DIAMETER} text={CHOICE_LETTERS[index]} />
        )}
      </View>
      <AppText
        aria-label={verdict ? t(`runner.${verdict}Choice`, { text }) : text}
        variant="option"
        color={verdict ?? 'text'}
      >
        {text}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: SIZE.choice,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
