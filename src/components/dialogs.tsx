import { openDialog } from '../store/dialogStore';
import { Button } from './Button';
import { DialogActions, type DialogActionsProps } from './DialogActions';
import { DialogContent, type DialogContentProps } from './DialogContent';

type DialogText = Omit<DialogContentProps, 'children'>;

/** Resolves with true only when the learner presses the confirm button. */
export async function confirmAction({
  confirmLabel,
  cancelLabel,
  ...text
}: DialogText &
  Pick<DialogActionsProps, 'confirmLabel' | 'cancelLabel'>): Promise<boolean> {
  const isConfirmed = await openDialog<boolean>(close => (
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
  return isConfirmed === true;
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
