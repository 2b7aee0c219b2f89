import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Modal, Platform } from 'react-native';

import { themes } from '@/constants/theme';
import { DatePicker } from '@/lib/device/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };
const PICKED_DATE = new Date(1999, 0, 5, 12);

function openPicker() {
  const callbacks = { onChange: jest.fn(), onError: jest.fn() };
  render(
    <DatePicker label="Birth date" value="2003-03-14" theme={themes.dark} {...callbacks}>
      {(open) => <Button title="Open" accessibilityLabel="Open" onPress={open} />}
    </DatePicker>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  return callbacks;
}

afterEach(() => {
  jest.clearAllMocks();
});

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('opens the dialog at local noon of the value', () => {
    openPicker();

    expect(getDialogOptions()?.value).toEqual(new Date(2003, 2, 14, 12));
  });

  it('allows dates before 1970', () => {
    openPicker();

    expect(getDialogOptions()?.minimumDate?.getFullYear()).toBe(1900);
  });

  it('reports the picked calendar date', () => {
    const { onChange } = openPicker();

    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(onChange).toHaveBeenCalledWith('1999-01-05');
  });

  it('reports a dialog that fails to open', () => {
    const { onError } = openPicker();
    const error = new Error('Activity is not attached');

    getDialogOptions()?.onError?.(error);

    expect(onError).toHaveBeenCalledWith(error);
  });
});

describe('on iOS', () => {
  function selectDate(date: Date) {
    const pickerProps = jest.mocked(DateTimePicker).mock.lastCall?.[0];
    act(() => pickerProps?.onValueChange?.(CHANGE_EVENT, date));
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('reports the selected date on Done', () => {
    const { onChange } = openPicker();
    selectDate(PICKED_DATE);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange.mock.calls).toEqual([['1999-01-05']]);
  });

  it('does not turn an iPhone that is held in landscape', () => {
    openPicker();

    expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
  });

  it('closes without a change on Cancel', () => {
    const { onChange } = openPicker();
    selectDate(PICKED_DATE);

    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onChange).not.toHaveBeenCalled();
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });
});
