import { openDialog } from '../store/dialogStore';
import { Button } from './Button';
import { DialogActions, type DialogActionsProps } from './DialogActions';
import { DialogContent, type DialogContentProps } from './DialogContent';

type DialogText = Omit<DialogContentProps, 'children'>;

/**
 * Resolves with true for the confirm button, false for the cancel button, and
 * undefined when the dialog is dismissed.
 */
export function confirmAction({
  confirmLabel,
  cancelLabel,
  ...text
}: DialogText &
  Pick<DialogActionsProps, 'confirmLabel' | 'cancelLabel'>): Promise<
  boolean | undefined
> {
  return openDialog<boolean>(close => (
    <DialogContent {...text}>
      <DialogActions
        confirmLabel={confirmLabel}
        cancelLabel={cancelLabel}
        isDestructive={text.isDestructive}
        onConfirm={() => close(true)}
        onCancel={() => close(false)}
      />
    </DialogContent>
  ));
}

export async function showAlert({
  closeLabel,
  ...text
}: DialogText & { closeLabel: string }): Promise<void> {
  await openDialog(close => (
    <DialogContent {...text}>
      <Button label={closeLabel} onPress={close} />
    </DialogContent>
  ));
}
