import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEntryField } from '../../hooks/editor/useEntryField';
import type { ValidatedFieldName } from '../../services/editor/validateEntryForm';
import { TextField } from '../common/TextField';

export interface FormTextFieldProps extends Omit<ComponentProps<typeof TextField>, 'label'> {
  name: Exclude<ValidatedFieldName, 'occurredAt' | 'endsAt' | 'location'>;
}

export function FormTextField({ name, ...inputProps }: FormTextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue, errorMessage } = useEntryField(name);
  return (
    <TextField
      label={t(`editor.fields.${name}`)}
      placeholder={t('editor.optional')}
      value={value}
      onChangeText={setValue}
      errorMessage={errorMessage}
      {...inputProps}
    />
  );
}
