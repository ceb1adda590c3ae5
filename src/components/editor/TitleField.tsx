import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useEntryTitle } from '../../hooks/editor/useEntryTitle';
import { colors } from '../../theme';
import { FormTextField } from './FormTextField';

/** The suggestion is a placeholder, so that typing another title needs no deleting. */
export function TitleField(): ReactElement {
  const entryTitle = useWatch({ compute: useEntryTitle() });
  return (
    <FormTextField
      name="title"
      placeholder={entryTitle}
      placeholderTextColor={colors.secondaryText}
      enterKeyHint="done"
    />
  );
}
