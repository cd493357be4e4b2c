import { Button, TextInput } from 'react-native';
import type { TimePickerProps } from '../../src/services/DeviceServices';

/** Typing a time into the field named "Time" confirms it. */
export function FakeTimePicker(props: TimePickerProps) {
  if (!props.isVisible) {
    return null;
  }
  return (
    <>
      <TextInput
        aria-label="Time"
        value={props.time}
        onChangeText={props.onConfirm}
      />
      <Button title={props.cancelLabel} onPress={props.onCancel} />
    </>
  );
}
