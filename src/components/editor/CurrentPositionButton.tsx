import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useLocationRequest } from '../../hooks/location/useLocationRequest';
import { serializeManualLocation, type EntryForm } from '../../services/editor/entryForm';
import { applyFix } from '../../services/editor/locationInput';
import { Button } from '../common/Button';
import { LocationFailureDialog } from '../location/LocationFailureDialog';

export function CurrentPositionButton(): ReactElement {
  const { t } = useTranslation();
  const { getValues, setValue } = useFormContext<EntryForm>();
  const { mutate, reset, data, isPending } = useMutation({ mutationFn: useLocationRequest() });

  function requestPosition(): void {
    const previousLocation = serializeManualLocation(getValues('location'));
    mutate(undefined, {
      onSuccess({ fix }) {
        const location = getValues('location');
        // A position that was typed or picked during the search takes priority over its result.
        if (fix && serializeManualLocation(location) === previousLocation) {
          setValue('location', { ...applyFix(location, fix), isAutomatic: false });
        }
      },
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('editor.location.useCurrent')}
        isBusy={isPending}
        onPress={requestPosition}
      />
      {data?.failure && <LocationFailureDialog failure={data.failure} onClose={reset} />}
    </>
  );
}
