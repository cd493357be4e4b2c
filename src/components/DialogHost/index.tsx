import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { dismissDialog, useDialogStore } from '../../store/dialogStore';
import { useTheme } from '../../theme/ThemeProvider';
import { DURATION_MS, RADIUS, SIZE, SPACING } from '../../theme/tokens';

const MAX_DIALOG_WIDTH = 400;
const BACKDROP_OPACITY = 0.65;

/**
 * Renders the open dialog above `children` as a plain view. A native modal that
 * is still closing would block the share sheet or the picker on iOS.
 */
export function DialogHost({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const { dialog, isOpen } = useDialogStore();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const keyboardHeight = useKeyboardState(keyboard =>
    keyboard.isVisible ? keyboard.height : 0,
  );
  const durationMs = useReducedMotion() ? 1 : DURATION_MS.normal;
  const isSheet = dialog?.placement === 'bottom';

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
      return undefined;
    }
    // Registered on opening, because Android calls the newest handler first and
    // the modal's own handler is older than the navigator's.
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismissDialog();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen]);

  return (
    // A stacking context of its own keeps the backdrop beneath the toasts.
    <View style={styles.host}>
      {/* If flattened, toggling `aria-hidden` would re-parent every screen. */}
      <View aria-hidden={isOpen} collapsable={false} style={styles.app}>
        {children}
      </View>
      <Modal
        isVisible={isOpen}
        coverScreen={false}
        useNativeDriver
        animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
        animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
        animationInTiming={durationMs}
        animationOutTiming={durationMs}
        backdropTransitionInTiming={durationMs}
        backdropTransitionOutTiming={durationMs}
        backdropOpacity={BACKDROP_OPACITY}
        customBackdrop={
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={dismissDialog}
            style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
          />
        }
        style={[
          styles.modal,
          isSheet ? styles.sheetPlacement : styles.dialogPlacement,
          { paddingTop: topInset + SPACING.lg, marginBottom: keyboardHeight },
        ]}
      >
        <View
          key={dialog?.id}
          accessibilityViewIsModal
          onAccessibilityEscape={dismissDialog}
          style={[
            styles.panel,
            isSheet
              ? [styles.sheet, { paddingBottom: bottomInset }]
              : [styles.dialog, { marginBottom: bottomInset }],
            !isOpen && styles.closing,
            { backgroundColor: colors.surface, borderColor: colors.cardBorder },
          ]}
        >
          <ScrollView keyboardShouldPersistTaps="handled">
            {dialog?.content}
          </ScrollView>
        </View>
      </Modal>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { flex: 1, zIndex: 0 },
  app: { flex: 1 },
  backdrop: { flex: 1 },
  modal: { margin: 0, alignItems: 'center' },
  dialogPlacement: { paddingHorizontal: SPACING.xl },
  sheetPlacement: { justifyContent: 'flex-end' },
  panel: { width: '100%', flexShrink: 1, borderWidth: 1 },
  dialog: {
    maxWidth: MAX_DIALOG_WIDTH,
    paddingBottom: SPACING.xl,
    borderRadius: RADIUS.card,
  },
  sheet: {
    maxWidth: SIZE.maxContentWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  closing: { pointerEvents: 'none' },
});
