import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { HapticEffect } from '../DeviceServices';

const FEEDBACK_TYPES: Record<HapticEffect, HapticFeedbackTypes> = {
  correct: HapticFeedbackTypes.notificationSuccess,
  incorrect: HapticFeedbackTypes.notificationError,
  'level-up': HapticFeedbackTypes.impactHeavy,
  selection: HapticFeedbackTypes.selection,
};

/** The library's default options respect the phone's haptics setting. */
export function playHaptic(effect: HapticEffect): void {
  trigger(FEEDBACK_TYPES[effect]);
}
