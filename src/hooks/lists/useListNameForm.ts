import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';
import { usePlatform } from '../../context/PlatformContext';
import {
  listNameSchema,
  MAX_LIST_NAME_LENGTH,
  saveList,
} from '../../services/lists/listRepository';
import type { List } from '../../types/entry';
import { useDatabaseInvalidation } from '../common/useDatabaseQuery';

interface ListNameForm {
  name: string;
  errorMessage: string | undefined;
  isSaving: boolean;
  changeName(name: string): void;
  submitName(): void;
}

/** Renames `list`, or creates a list when it is undefined. */
export function useListNameForm(
  list: List | undefined,
  onSaved: (list: List) => void,
): ListNameForm {
  const { t } = useTranslation();
  const { database, clock } = usePlatform();
  const invalidateDatabase = useDatabaseInvalidation();
  // Fixed for the form's lifetime, so that a double tap creates one list.
  const [identity] = useState(() => list ?? { id: generateUuid() });
  const [name, setName] = useState(list?.name ?? '');
  const [errorMessage, setErrorMessage] = useState<string>();
  const { mutate, isPending } = useMutation({
    mutationFn: (validName: string) =>
      saveList(database, { ...identity, name: validName }, clock.now()),
    onSuccess: invalidateDatabase,
    onError: () => setErrorMessage(t('common.saveFailed')),
  });

  function changeName(nextName: string): void {
    setName(nextName);
    setErrorMessage(undefined);
  }

  function submitName(): void {
    const result = listNameSchema.safeParse(name);
    if (result.success) {
      mutate(result.data, { onSuccess: savedList => onSaved(savedList) });
    } else if (result.error.issues[0].code === 'too_big') {
      setErrorMessage(t('lists.nameTooLong', { maxLength: MAX_LIST_NAME_LENGTH }));
    } else {
      setErrorMessage(t('lists.nameMissing'));
    }
  }

  return { name, errorMessage, isSaving: isPending, changeName, submitName };
}
