import type { ViewProps } from 'react-native';

/** Presents a view to screen readers as a progress indicator at `fraction`. */
export function createProgressProps(
  label: string,
  fraction: number,
): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * fraction),
  };
}
