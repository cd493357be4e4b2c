import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export type DialogPlacement = 'center' | 'bottom';

interface DialogState {
  /** Stays set while the dialog animates out. */
  dialog: {
    id: number;
    content: ReactElement;
    placement: DialogPlacement;
    dismiss(): void;
  } | null;
  isOpen: boolean;
}

export const useDialogStore = create<DialogState>(() => ({
  dialog: null,
  isOpen: false,
}));

export function dismissDialog(): void {
  useDialogStore.getState().dialog?.dismiss();
}

/**
 * Shows one dialog, dismissing any other. Resolves with the value passed to
 * `close`, or with undefined when the dialog is dismissed.
 */
export function openDialog<Result>(
  renderContent: (close: (result?: Result) => void) => ReactElement,
  placement: DialogPlacement = 'center',
): Promise<Result | undefined> {
  dismissDialog();
  // Otherwise typing would go to a field behind the dialog.
  Keyboard.dismiss();
  const id = (useDialogStore.getState().dialog?.id ?? 0) + 1;
  return new Promise(resolve => {
    function close(result?: Result): void {
      if (useDialogStore.getState().dialog?.id === id) {
        useDialogStore.setState({ isOpen: false });
      }
      resolve(result);
    }
    const content = renderContent(close);
    useDialogStore.setState({
      dialog: { id, content, placement, dismiss: () => close() },
      isOpen: true,
    });
  });
}
