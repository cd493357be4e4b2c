import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * While `isEnabled`, Back and the back gesture wait for `confirmLeaving`.
 * Returns a function that lets the screen itself leave without the question.
 */
export function useLeaveConfirmation(
  isEnabled: boolean,
  confirmLeaving: () => Promise<boolean | undefined>,
): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  usePreventRemove(isEnabled, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmLeaving())) {
      navigation.dispatch(data.action);
    }
  });
  return () => {
    isLeavingAllowed.current = true;
  };
}
