import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useEntryField } from '../../hooks/editor/useEntryField';
import { applyMapPoint, resolvePosition } from '../../services/editor/locationInput';
import { Button } from '../common/Button';
import { PositionPickerSheet } from './PositionPickerSheet';

export function MapPositionButton(): ReactElement {
  const { t } = useTranslation();
  const { value: location, setValue } = useEntryField('location');
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Button
        variant="secondary"
        icon="map-marker-outline"
        label={t('editor.location.pickOnMap')}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <PositionPickerSheet
          initialPoint={resolvePosition(location)}
          onSelect={point => {
            setIsPickerOpen(false);
            setValue(applyMapPoint(location, point));
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
