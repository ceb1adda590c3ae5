import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTitleSuggestion } from '../../hooks/editor/useTitleSuggestion';
import { colors } from '../../theme';
import { FormTextField } from './FormTextField';

/** The suggestion is a placeholder, so that typing another title needs no deleting. */
export function TitleField(): ReactElement {
  const suggestedTitle = useWatch({ compute: useTitleSuggestion() });
  return (
    <FormTextField
      name="title"
      placeholder={suggestedTitle}
      placeholderTextColor={colors.secondaryText}
      enterKeyHint="done"
    />
  );
}
