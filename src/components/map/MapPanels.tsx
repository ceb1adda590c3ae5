import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MapController } from '../../hooks/map/useMapController';
import type { MapPanelState } from '../../hooks/map/useMapPanel';
import { ClusterSheet } from './ClusterSheet';
import { EntryPanel } from './EntryPanel';
import { GroundPanel } from './GroundPanel';
import { MapSearchSheet } from './MapSearchSheet';
import { MeasurementPanel } from './MeasurementPanel';

interface MapPanelsProps {
  controller: MapController;
  panelState: MapPanelState;
}

/** A panel shortens the map instead of covering it, so the map's centre and credits stay visible. */
export function MapPanels({ controller, panelState }: MapPanelsProps): ReactElement {
  const { panel, selectedEntry, openPanel, closePanel, showEntry, showGround } = panelState;
  return (
    <View style={styles.container}>
      {selectedEntry && (
        <EntryPanel
          key={selectedEntry.id}
          entry={selectedEntry}
          fix={controller.location.fix}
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
