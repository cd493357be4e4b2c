import { dismissDialog, openDialog, useDialogStore } from './dialogStore';

function openTestDialog() {
  let closeDialog;
  const result = openDialog(close => {
    closeDialog = close;
    return <></>;
  });
  return { result, closeDialog };
}

describe('openDialog', () => {
  it('resolves with the value that closes the dialog', async () => {
    const { result, closeDialog } = openTestDialog();

    closeDialog('chosen');

    expect(await result).toBe('chosen');
  });

  it('resolves with undefined when the dialog is dismissed', async () => {
    const { result } = openTestDialog();

    dismissDialog();

    expect(await result).toBeUndefined();
  });

  it('dismisses the previous dialog', async () => {
    const previous = openTestDialog();

    openTestDialog();

    expect(await previous.result).toBeUndefined();
  });

  it('stays open when the previous dialog closes late', () => {
    const previous = openTestDialog();
    openTestDialog();

    previous.closeDialog();

    expect(useDialogStore.getState().isOpen).toBe(true);
  });
});
