import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { NativeTimePicker } from './NativeTimePicker';

jest.mock('react-native-modal-datetime-picker', () => jest.fn(() => null));
jest.mock('react-native-localize', () => ({
  getCountry: () => 'AT',
  uses24HourClock: () => true,
}));

const PROPS = {
  isVisible: true,
  time: '19:05',
  language: 'de',
  isDarkTheme: true,
  confirmLabel: 'Fertig',
  cancelLabel: 'Abbrechen',
  onConfirm: jest.fn(),
  onCancel: jest.fn(),
} as const;

function getModalProps() {
  return (DateTimePickerModal as unknown as jest.Mock).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('NativeTimePicker', () => {
  it('opens at the given time', () => {
    render(<NativeTimePicker {...PROPS} />);
    const { date } = getModalProps();
    expect([date.getHours(), date.getMinutes()]).toEqual([19, 5]);
  });

  it('keeps the same date across renders', () => {
    const { rerender } = render(<NativeTimePicker {...PROPS} />);
    const { date } = getModalProps();
    rerender(<NativeTimePicker {...PROPS} onConfirm={jest.fn()} />);
    expect(getModalProps().date).toBe(date);
  });

  it('confirms with a zero-padded time', () => {
    render(<NativeTimePicker {...PROPS} />);
    getModalProps().onConfirm(new Date(2030, 0, 1, 0, 7));
    expect(PROPS.onConfirm).toHaveBeenCalledWith('00:07');
  });

  it('reports a cancellation', () => {
    render(<NativeTimePicker {...PROPS} />);
    getModalProps().onCancel();
    expect(PROPS.onCancel).toHaveBeenCalledTimes(1);
  });

  it('follows the language and theme on iOS', () => {
    Platform.OS = 'ios';
    render(<NativeTimePicker {...PROPS} />);
    expect(getModalProps()).toMatchObject({
      confirmTextIOS: 'Fertig',
      cancelTextIOS: 'Abbrechen',
      locale: 'de_AT',
      themeVariant: 'dark',
    });
  });

  it('follows the language and clock format on Android', () => {
    Platform.OS = 'android';
    render(<NativeTimePicker {...PROPS} />);
    expect(getModalProps()).toMatchObject({
      positiveButton: { label: 'Fertig' },
      negativeButton: { label: 'Abbrechen' },
      is24Hour: true,
    });
  });
});
