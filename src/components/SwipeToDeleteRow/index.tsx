import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../theme/ThemeProvider';
import { PRESSED_OPACITY, RADIUS, SIZE, SPACING } from '../../theme/tokens';
import { Trash2Icon } from '../icons';

const ACTION_WIDTH = 80;

interface Props {
  /** Identifies the item, because a list recycles its rows. */
  itemId: string;
  onPress(): void;
  /** Asks for confirmation and deletes. The row closes when it resolves. */
  onDelete(): Promise<unknown>;
  children: ReactNode;
}

function DeleteAction({
  progress,
}: {
  progress: SharedValue<number>;
}): ReactElement {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[styles.action, { backgroundColor: colors.incorrect }, fadeStyle]}
    >
      <Trash2Icon size={SIZE.largeIcon} color={colors.surface} />
    </Animated.View>
  );
}

export function SwipeToDeleteRow({
  itemId,
  onPress,
  onDelete,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const swipeable = useRef<SwipeableMethods>(null);
  useEffect(() => swipeable.current?.reset(), [itemId]);

  async function deleteAndClose(): Promise<void> {
    await onDelete();
    swipeable.current?.close();
  }

  return (
    <View style={styles.row}>
      <ReanimatedSwipeable
        ref={swipeable}
        // Leaves a rightward drag to the iOS back gesture.
        dragOffsetFromLeft={useWindowDimensions().width}
        overshootRight={false}
        containerStyle={styles.swipeable}
        renderRightActions={progress => <DeleteAction progress={progress} />}
        onSwipeableWillOpen={deleteAndClose}
      >
        {/* React Native's own Pressable also fires at the end of a swipe. */}
        <Pressable
          accessibilityRole="button"
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={deleteAndClose}
          onPress={onPress}
          style={({ pressed }) => pressed && styles.pressed}
        >
          {children}
        </Pressable>
      </ReanimatedSwipeable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  swipeable: { overflow: 'visible' },
  pressed: { opacity: PRESSED_OPACITY },
  action: {
    width: ACTION_WIDTH,
    marginLeft: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
  },
});
