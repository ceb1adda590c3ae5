import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapController } from '../../hooks/map/useMapController';
import type { MapPanelState } from '../../hooks/map/useMapPanel';
import type { WindForecast } from '../../hooks/wind/useWindForecast';
import { WindPanel } from '../wind/WindPanel';
import { ClusterSheet } from './ClusterSheet';
import { EntryPanel } from './EntryPanel';
import { GroundPanel } from './GroundPanel';
import { MapSearchSheet } from './MapSearchSheet';
import { MeasurementPanel } from './MeasurementPanel';

interface MapPanelsProps {
  controller: MapController;
  panelState: MapPanelState;
  wind: WindForecast | null;
}

/** A panel shortens the map instead of covering it, so the map's centre and credits stay visible. */
export function MapPanels({ controller, panelState, wind }: MapPanelsProps): ReactElement {
  const { panel, selectedEntry, openPanel, closePanel, showEntry, showGround } = panelState;
  return (
    <View style={styles.container}>
      {wind && <WindPanel wind={wind} onClose={closePanel} />}
      {selectedEntry && !wind && (
        <EntryPanel
          key={selectedEntry.id}
          entry={selectedEntry}
          fix={controller.location.fix}
          onWindPress={() => showEntry(selectedEntry, 'wind')}
          onClose={closePanel}
        />
      )}
      {panel?.kind === 'ground' && (
        <GroundPanel ground={panel.ground} viewport={controller.viewport} onClose={closePanel} />
      )}
      {panel?.kind === 'measurement' && (
        <MeasurementPanel
          measurement={panel}
          onChange={measurement => openPanel({ kind: 'measurement', ...measurement })}
          onClose={closePanel}
        />
      )}
      {panel?.kind === 'cluster' && (
        <ClusterSheet bounds={panel.bounds} onEntryPress={showEntry} onClose={closePanel} />
      )}
      {panel?.kind === 'search' && (
        <MapSearchSheet onGroundPress={showGround} onEntryPress={showEntry} onClose={closePanel} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxHeight: '62%' },
});
