import { format } from 'date-fns/format';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';

/** Accepts "YYYY-MM-DD" or "HH:mm" through `fireEvent.changeText`. */
export function FakeDateTimePicker({ mode, value, onChange }: DateTimePickerProps) {
  return (
    <TextInput
      testID="date-time-picker"
      onChangeText={text => onChange(replaceDateTimePart(value, mode, text))}
    />
  );
}

export function replaceDateTimePart(
  value: Date,
  mode: DateTimePickerProps['mode'],
  text: string,
): Date {
  return new Date(
    mode === 'date'
      ? `${text}T${format(value, 'HH:mm:ss')}`
      : `${format(value, 'yyyy-MM-dd')}T${text}`,
  );
}
