import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { setOperatingSystem } from '../../../../test/support/setOperatingSystem';
import { getNativeDateTimePicker } from '../nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const value = new Date('2027-01-07T06:30');
const pickedValue = new Date('2027-01-07T18:45');
const props = {
  mode: 'time',
  value,
  language: 'sl',
  label: 'Ura',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
} as const;

function renderPicker(system: 'android' | 'ios') {
  setOperatingSystem(system);
  const dateTimePicker = getNativeDateTimePicker();
  render(<dateTimePicker.Picker {...props} />);
  return dateTimePicker;
}

afterEach(() => jest.clearAllMocks());

test('opens the Android dialog once and reports to the latest callback', () => {
  const { presentation, Picker } = renderPicker('android');
  const onChange = jest.fn();

  screen.rerender(<Picker {...props} value={new Date(value)} onChange={onChange} />);
  const { calls } = jest.mocked(DateTimePickerAndroid.open).mock;
  calls[0][0].onValueChange({}, pickedValue);

  expect(presentation).toBe('dialog');
  expect(calls).toEqual([[expect.objectContaining({ mode: 'time', value, is24Hour: true })]]);
  expect(onChange).toHaveBeenCalledWith(pickedValue);
});

test('reports a dismissal by the user, but not the one caused by unmounting', () => {
  renderPicker('android');
  const { onDismiss } = jest.mocked(DateTimePickerAndroid.open).mock.calls[0][0];

  onDismiss();
  screen.unmount();
  onDismiss();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

test('renders a dark inline picker in the language of the app on iOS', () => {
  const { presentation } = renderPicker('ios');
  const [systemProps] = jest.mocked(SystemPicker).mock.calls[0];

  systemProps.onValueChange({}, pickedValue);

  expect(presentation).toBe('inline');
  expect(systemProps).toMatchObject({ locale: 'sl-SI', themeVariant: 'dark', display: 'spinner' });
  expect(props.onChange).toHaveBeenCalledWith(pickedValue);
});
