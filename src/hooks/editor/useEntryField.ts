import { useFormContext, useFormState, useWatch, type PathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EntryForm } from '../../services/editor/entryForm';
import type { FormErrorCode } from '../../services/editor/validateEntryForm';

interface EntryField<Value> {
  value: Value;
  setValue(value: Value): void;
  /** Present only after Save has been pressed. */
  errorMessage: string | undefined;
}

/** One field of the enclosing editor. */
export function useEntryField<Name extends keyof EntryForm>(
  name: Name,
): EntryField<PathValue<EntryForm, Name>> {
  const { t } = useTranslation();
  const { setValue } = useFormContext<EntryForm>();
  const { errors } = useFormState<EntryForm>();
  const errorCode = errors[name]?.type as FormErrorCode | undefined;
  return {
    value: useWatch<EntryForm, Name>({ name }),
    setValue: value => setValue(name, value),
    errorMessage: errorCode && t(`editor.errors.${errorCode}`),
  };
}
