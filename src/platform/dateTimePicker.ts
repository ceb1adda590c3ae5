import type { ComponentType } from 'react';
import type { Language } from '../types/language';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  language: Language;
  label: string;
  /** Receives `value` with only the part that `mode` names replaced. */
  onChange(value: Date): void;
  onDismiss(): void;
}

export interface DateTimePicker {
  /**
   * `dialog`: mounting opens a system dialog, which calls `onChange` or `onDismiss` once.
   * `inline`: a control that calls `onChange` on each edit; the app supplies the sheet around it.
   */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
