import type { CSSProperties, ReactElement } from 'react';
import type { TimePickerProps } from '../../src/services/DeviceServices';

const FORM_STYLE: CSSProperties = { display: 'flex', gap: 8 };
const CONTROL_STYLE: CSSProperties = {
  minHeight: 48,
  minWidth: 48,
  fontSize: 16,
};

export function BrowserTimePicker({
  isVisible,
  time,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement | null {
  if (!isVisible) {
    return null;
  }
  return (
    <dialog ref={dialog => dialog?.showModal()} onCancel={onCancel}>
      <form
        action={form => onConfirm(String(form.get('time')))}
        style={FORM_STYLE}
      >
        <input
          type="time"
          name="time"
          aria-label="Time"
          required
          defaultValue={time}
          style={CONTROL_STYLE}
        />
        <button type="button" onClick={onCancel} style={CONTROL_STYLE}>
          {cancelLabel}
        </button>
        <button style={CONTROL_STYLE}>{confirmLabel}</button>
      </form>
    </dialog>
  );
}
