import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useTheme } from '../../theme/ThemeProvider';
import { SHADOW, SIZE, SPACING } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { CircleAlertIcon, CircleCheckIcon, type Icon } from '../icons';

const VISIBILITY_MS = { success: 2500, error: 5000 };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastCardProps {
  icon: Icon;
  message: string | undefined;
  isVisible: boolean;
}

function ToastCard({
  icon: ToastIcon,
  message,
  isVisible,
}: ToastCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card isFeatured aria-hidden={!isVisible} style={styles.toast}>
      <View>
        <ToastIcon size={SIZE.icon} color={colors.highlight} />
      </View>
      <AppText variant="label" color="onFeature">
        {message}
      </AppText>
    </Card>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => (
    <ToastCard icon={CircleCheckIcon} message={text1} isVisible={isVisible} />
  ),
  error: ({ text1, isVisible }) => (
    <ToastCard icon={CircleAlertIcon} message={text1} isVisible={isVisible} />
  ),
};

export function ToastHost(): ReactElement {
  const topOffset = useSafeAreaInsets().top + SPACING.sm;
  return <Toast config={TOAST_CONFIG} topOffset={topOffset} />;
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: SIZE.maxContentWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    boxShadow: SHADOW.floating,
  },
});
