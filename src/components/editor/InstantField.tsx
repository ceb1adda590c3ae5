import { isSameYear } from 'date-fns/isSameYear';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import { useToday } from '../../hooks/common/useNow';
import { useEntryField } from '../../hooks/editor/useEntryField';
import { DateTimeDialog } from '../common/DateTimeDialog';
import { PickerField } from './PickerField';

interface InstantFieldProps extends Pick<
  ComponentProps<typeof PickerField>,
  'icon' | 'trailing' | 'style'
> {
  name: 'occurredAt' | 'endsAt';
}

/** Asks for the date and then the time. An empty field starts from the entry's time. */
export function InstantField({ name, ...fieldProps }: InstantFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDayMonth, formatTime } = useFormatters();
  const today = useToday();
  const occurredAt = useEntryField('occurredAt').value;
  const { value, setValue, errorMessage } = useEntryField(name);
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);
  const date = new Date(value ?? occurredAt);
  const dateText = isSameYear(date, today) ? formatDayMonth(date) : formatDate(date);

  return (
    <>
      <PickerField
        {...fieldProps}
        label={t(`editor.fields.${name}`)}
        text={value ? `${dateText}, ${formatTime(date)}` : undefined}
        isInvalid={!!errorMessage}
        onPress={() => setPickerMode('date')}
      />
      {pickerMode && (
        <DateTimeDialog
          key={pickerMode}
          title={t(`editor.pickers.${pickerMode}`)}
          mode={pickerMode}
          initialValue={date}
          onConfirm={nextDate => {
            setValue(nextDate.toISOString());
            setPickerMode(pickerMode === 'date' ? 'time' : null);
          }}
          onClose={() => setPickerMode(null)}
        />
      )}
    </>
  );
}
