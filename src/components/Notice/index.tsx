import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TONE_COLORS, type Tone } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { InfoIcon, type Icon } from '../icons';

interface Props {
  title: string;
  message: string;
  tone?: Tone;
  icon?: Icon;
  /** An action under the message. */
  children?: ReactNode;
}

/** A message that stays in the screen's content. */
export function Notice({
  title,
  message,
  tone = 'warning',
  icon: NoticeIcon = InfoIcon,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[
        styles.notice,
        {
          backgroundColor: colors[background],
          borderColor: colors[foreground],
        },
      ]}
    >
      <View>
        <NoticeIcon size={SIZE.icon} color={colors[foreground]} />
      </View>
      <View style={styles.texts}>
        <AppText variant="subheading" color={foreground}>
          {title}
        </AppText>
        <AppText variant="detail">{message}</AppText>
        {children && <View style={styles.action}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  action: { marginTop: SPACING.sm },
  texts: { flex: 1, gap: SPACING.xs },
});
