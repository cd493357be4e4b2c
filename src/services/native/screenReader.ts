import { AccessibilityInfo, type View } from 'react-native';

export function moveScreenReaderFocus(view: View): void {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
