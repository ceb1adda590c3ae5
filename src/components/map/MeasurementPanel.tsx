import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/common/useFormatters';
import {
  getInteriorPoint,
  measureAreaSquareMeters,
  measureLengthMeters,
  MEASUREMENT_MODES,
  type Measurement,
} from '../../services/map/measurement';
import { ActionTile } from '../common/ActionTile';
import { Row } from '../common/Row';
import { SegmentedControl } from '../common/SegmentedControl';
import { SheetPanel } from '../common/SheetPanel';

const SQUARE_METERS_PER_HECTARE = 10_000;

interface MeasurementPanelProps {
  measurement: Measurement;
  onChange(measurement: Measurement): void;
  onClose(): void;
}

export function MeasurementPanel({
  measurement: { mode, points },
  onChange,
  onClose,
}: MeasurementPanelProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const area = mode === 'area' ? measureAreaSquareMeters(points) : 0;

  function formatResult(): string {
    if (area === null) {
      return t('map.measure.crossing');
    }
    if (mode === 'distance') {
      const meters = Math.round(measureLengthMeters(points));
      return meters < 1000 ? `${meters} m` : `${formatNumber(meters / 1000, 2)} km`;
    }
    return area < SQUARE_METERS_PER_HECTARE
      ? `${formatNumber(area)} m²`
      : `${formatNumber(area / SQUARE_METERS_PER_HECTARE, 2)} ha`;
  }

  function recordDamage(areaSquareMeters: number): void {
    onClose();
    navigation.navigate('EntryEditor', {
      preset: { type: 'damage', areaSquareMeters, ...getInteriorPoint(points) },
    });
  }

  return (
    <SheetPanel
      title={formatResult()}
      subtitle={t(area === null ? 'map.measure.crossingHint' : `map.measure.hints.${mode}`)}
      onClose={onClose}
    >
      <SegmentedControl
        label={t('map.measure.label')}
        options={MEASUREMENT_MODES.map(value => ({ value, label: t(`map.measure.${value}`) }))}
        value={mode}
        onChange={nextMode => onChange({ mode: nextMode, points })}
      />
      <Row>
        <ActionTile
          icon="undo"
          label={t('map.measure.undo')}
          isDisabled={points.length === 0}
          onPress={() => onChange({ mode, points: points.slice(0, -1) })}
        />
        <ActionTile
          icon="eraser"
          label={t('map.measure.clear')}
          isDisabled={points.length === 0}
          onPress={() => onChange({ mode, points: [] })}
        />
        {mode === 'area' && (
          <ActionTile
            icon="alert-outline"
            color="accent"
            label={t('map.measure.recordDamage')}
            isDisabled={!area}
            onPress={() => area && recordDamage(area)}
          />
        )}
      </Row>
    </SheetPanel>
  );
}
