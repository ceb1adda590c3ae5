import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import type { ReactElement } from 'react';
import type { DateTimePickerProps } from '../../src/platform/dateTimePicker';
import { replaceDateTimePart } from '../../test/fakes/FakeDateTimePicker';

export function BrowserDateTimePicker({
  mode,
  value,
  label,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <input
      className="date-time-input"
      type={mode}
      aria-label={label}
      defaultValue={format(value, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm')}
      onChange={event => {
        const nextValue = replaceDateTimePart(value, mode, event.target.value);
        if (isValid(nextValue)) {
          onChange(nextValue);
        }
      }}
    />
  );
}
