import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE, SPACING } from '../theme/tokens';

/** The gap between the screen's bottom edge and its lowest control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
}

/** The bottom padding that keeps content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + SIZE.tabBar + SPACING.lg;
}
