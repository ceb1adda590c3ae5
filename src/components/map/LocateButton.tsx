import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationRequest } from '../../hooks/location/useLocationRequest';
import type { MapController } from '../../hooks/map/useMapController';
import { LocationFailureDialog } from '../location/LocationFailureDialog';
import { MapButton } from './MapButton';

export function LocateButton({ controller }: { controller: MapController }): ReactElement {
  const { t } = useTranslation();
  const { location, followPosition } = controller;
  const isFocused = useIsFocused();
  const requestLocation = useLocationRequest();
  const { mutate, reset, data, isPending } = useMutation({
    mutationFn: async () => (location.fix ? location : requestLocation()),
    onSuccess: ({ fix }) => fix && followPosition(fix),
  });
  return (
    <>
      <MapButton
        icon={location.fix ? 'crosshairs-gps' : 'crosshairs'}
        label={t('map.locateMe')}
        isBusy={isPending}
        onPress={mutate}
      />
      {isFocused && data?.failure && (
        <LocationFailureDialog failure={data.failure} onClose={reset} />
      )}
    </>
  );
}
