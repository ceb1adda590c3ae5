import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../../context/PlatformContext';
import { useSnackbar } from '../../context/SnackbarContext';
import {
  readStoredValue,
  updateStoredValue,
  type StoredValueDefinition,
} from '../../services/storage/storedValue';

interface StoredValueState<Value> {
  /** Undefined until the first read completes. */
  value: Value | undefined;
  isError: boolean;
  /** Reads the value again, after a failure or after a service has written it. */
  reloadValue(): Promise<unknown>;
  /** Resolves to whether the write succeeded; a failure is also shown to the user. */
  updateValue(getNextValue: (currentValue: Value) => Value): Promise<boolean>;
}

/** `definition` must be a module constant. */
export function useStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
): StoredValueState<Value> {
  const { t } = useTranslation();
  const { keyValueStore } = usePlatform();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const { data, isError, refetch } = useQuery({
    queryKey: ['storedValue', definition.key],
    queryFn: () => readStoredValue(keyValueStore, definition),
  });

  const updateValue = useCallback(
    async (getNextValue: (currentValue: Value) => Value) => {
      const queryKey = ['storedValue', definition.key];
      try {
        const nextValue = await updateStoredValue(keyValueStore, definition, getNextValue);
        // A read that started before the write must not replace the new value.
        await queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, nextValue);
        return true;
      } catch {
        showSnackbar({ message: t('common.saveFailed'), isError: true });
        return false;
      }
    },
    [definition, keyValueStore, queryClient, showSnackbar, t],
  );

  return { value: data, isError, reloadValue: refetch, updateValue };
}
