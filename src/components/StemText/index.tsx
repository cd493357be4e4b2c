import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { fillBlanks, splitAtBlanks } from '../../domain/stem';
import { useTheme } from '../../theme/ThemeProvider';
import { AppText, type AppTextProps } from '../AppText';

const GAP = '\u00A0'.repeat(12);

interface Props extends Pick<AppTextProps, 'variant' | 'color' | 'isCentered'> {
  stem: string;
  /** Fills the blank, highlighted. Without it the blank is a gold gap. */
  answer?: string;
}

export function StemText({ stem, answer, ...textProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Nested text takes a background colour on a phone, but no padding or radius.
  const filler =
    answer === undefined ? (
      <AppText
        variant={textProps.variant}
        style={[styles.gap, { backgroundColor: colors.blank }]}
      >
        {GAP}
      </AppText>
    ) : (
      <AppText
        variant={textProps.variant}
        color="onHighlight"
        style={{ backgroundColor: colors.highlight }}
      >
        {answer}
      </AppText>
    );
  return (
    <AppText
      aria-label={fillBlanks(stem, answer ?? t('question.blank'))}
      {...textProps}
    >
      {splitAtBlanks(stem).map((part, index) => (
        <Fragment key={index}>
          {index > 0 && filler}
          {part}
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  gap: { textDecorationLine: 'underline' },
});
