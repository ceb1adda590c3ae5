import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../theme';
import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

/** Both locales have a 24-hour clock and weeks that start on Monday. */
const LOCALES = { en: 'en-GB', sl: 'sl-SI' } as const;
const MONDAY = 1;

/** Opens the dialog once. The library's component would reset the selection on every render. */
function DialogPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): null {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const getValue = useEffectEvent(() => value);

  useEffect(() => {
    let isOpen = true;
    // `dismiss` also calls `onDismiss`, which would close a picker that was mounted next.
    const reportDismissal = (): unknown => isOpen && handleDismiss();
    DateTimePickerAndroid.open({
      mode,
      value: getValue(),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: reportDismissal,
      onError: reportDismissal,
    });
    return () => {
      isOpen = false;
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function InlinePicker({
  mode,
  value,
  language,
  label,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <SystemPicker
      aria-label={label}
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={LOCALES[language]}
      themeVariant="dark"
      accentColor={colors.accent}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

export function getNativeDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: DialogPicker }
    : { presentation: 'inline', Picker: InlinePicker };
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
