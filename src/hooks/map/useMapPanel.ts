import { useCallback, useState } from 'react';
import { canSplitCluster } from '../../services/map/clusterGrid';
import type { EntryCluster } from '../../services/map/entryClusters';
import type { Measurement } from '../../services/map/measurement';
import type { Entry } from '../../types/entry';
import type { GeoBounds, GeoPoint } from '../../types/geo';
import type { HuntingGround } from '../../types/ground';
import { useGroundIndex } from '../grounds/useGroundIndex';
import { useBackButton } from './useBackButton';
import type { MapController } from './useMapController';
import { useMapLayers } from './useMapLayers';
import { useSelectedEntry } from './useSelectedEntry';

type MapPanel =
  | { kind: 'entry'; entryId: string }
  | { kind: 'wind'; entryId: string; time: Date }
  | { kind: 'ground'; ground: HuntingGround }
  | { kind: 'cluster'; bounds: GeoBounds }
  | { kind: 'search' }
  | ({ kind: 'measurement' } & Measurement);

export interface MapPanelState {
  panel: MapPanel | null;
  selectedEntry: Entry | null;
  openPanel(panel: MapPanel): void;
  closePanel(): void;
  showEntry(entry: Entry, panelKind?: 'entry' | 'wind'): void;
  showGround(ground: HuntingGround): void;
  handleMapPress(point: GeoPoint): void;
  handleClusterPress(cluster: EntryCluster): void;
}

/** The one panel that is open on the Map tab, and what a press does while it is open. */
export function useMapPanel({ camera, viewport }: MapController): MapPanelState {
  const [panel, setPanel] = useState<MapPanel | null>(null);
  const { data: groundIndex } = useGroundIndex();
  const { showsBoundaries } = useMapLayers().layers;
  const selectedEntry = useSelectedEntry(panel && 'entryId' in panel ? panel.entryId : null);
  const zoom = viewport?.zoom ?? 0;
  const isMeasuring = panel?.kind === 'measurement';

  const closePanel = useCallback(() => setPanel(null), []);
  useBackButton(panel && closePanel);

  const addMeasuredPoint = useCallback(({ lat, lon }: GeoPoint) => {
    setPanel(current =>
      current?.kind === 'measurement'
        ? { ...current, points: [...current.points, { lat, lon }] }
        : current,
    );
  }, []);

  const showEntry = useCallback<MapPanelState['showEntry']>(
    (entry, kind = 'entry') => {
      const entryId = entry.id;
      setPanel(
        kind === 'wind' ? { kind, entryId, time: new Date(entry.occurredAt) } : { kind, entryId },
      );
      camera.showPoint(entry);
    },
    [camera],
  );

  function showGround(ground: HuntingGround): void {
    setPanel({ kind: 'ground', ground });
    camera.showBounds(ground.bounds);
  }

  function handleMapPress(point: GeoPoint): void {
    if (isMeasuring) {
      addMeasuredPoint(point);
      return;
    }
    const selectsGround = showsBoundaries && !selectedEntry;
    const ground = selectsGround && groundIndex?.findGroundAtPoint(point);
    setPanel(ground ? { kind: 'ground', ground } : null);
  }

  const handleClusterPress = useCallback(
    (cluster: EntryCluster) => {
      if (canSplitCluster(cluster, zoom)) {
        camera.showBounds(cluster, zoom + 1);
      } else if (isMeasuring) {
        addMeasuredPoint(cluster);
      } else if (cluster.entryCount === 1) {
        const { entryId } = cluster;
        // The wind panel keeps its hour, so that hides can be compared.
        setPanel(current =>
          current?.kind === 'wind' ? { ...current, entryId } : { kind: 'entry', entryId },
        );
        camera.showPoint(cluster, zoom);
      } else {
        setPanel({ kind: 'cluster', bounds: cluster });
      }
    },
    [isMeasuring, addMeasuredPoint, camera, zoom],
  );

  return {
    panel,
    selectedEntry,
    openPanel: setPanel,
    closePanel,
    showEntry,
    showGround,
    handleMapPress,
    handleClusterPress,
  };
}
