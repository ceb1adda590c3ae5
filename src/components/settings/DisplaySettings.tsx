import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { formatDisplayedCoordinates } from '../../services/coordinates/formatCoordinates';
import { LANGUAGE_PREFERENCES } from '../../services/settings/settings';
import { COORDINATE_FORMATS, type GeoPoint } from '../../types/geo';
import { RadioRow } from '../common/RadioRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';

/** The summit of Triglav. */
const EXAMPLE_POINT: GeoPoint = { lat: 46.378333, lon: 13.836667 };

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <Section title={t('settings.coordinates')}>
        <RowGroup>
          {COORDINATE_FORMATS.map(coordinateFormat => (
            <RadioRow
              key={coordinateFormat}
              title={t(`location.formats.${coordinateFormat}`)}
              subtitle={formatDisplayedCoordinates(EXAMPLE_POINT, coordinateFormat)}
              isSelected={coordinateFormat === settings.coordinateFormat}
              onPress={() => updateSettings({ coordinateFormat })}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('settings.language')}>
        <RowGroup>
          {LANGUAGE_PREFERENCES.map(language => (
            <RadioRow
              key={language}
              title={t(`settings.languages.${language}`)}
              isSelected={language === settings.language}
              onPress={() => updateSettings({ language })}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
