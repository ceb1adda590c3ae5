import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useLanguage } from '../../hooks/common/useLanguage';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: Date;
  onConfirm(value: Date): void;
  onClose(): void;
}

/** The platform's date or time picker, open for as long as it is mounted. */
export function DateTimeDialog({
  title,
  mode,
  initialValue,
  onConfirm,
  onClose,
}: DateTimeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { presentation, Picker } = usePlatform().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  const pickerProps = { mode, value, label: title, language: useLanguage(), onDismiss: onClose };

  if (presentation === 'dialog') {
    return <Picker {...pickerProps} onChange={onConfirm} />;
  }
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(value)} />}
    >
      <Picker {...pickerProps} onChange={setValue} />
    </Sheet>
  );
}
