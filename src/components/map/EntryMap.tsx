import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroundAtPoint } from '../../hooks/grounds/useGroundAtPoint';
import { useEntryClusters } from '../../hooks/map/useEntryClusters';
import type { MapController } from '../../hooks/map/useMapController';
import { useMapLayers } from '../../hooks/map/useMapLayers';
import type { MapPanelState } from '../../hooks/map/useMapPanel';
import { useStoredCamera } from '../../hooks/map/useStoredCamera';
import type { MapMarker, MapPolygon } from '../../platform/map';
import { isWithinBounds } from '../../services/coordinates/coordinateRanges';
import { buildClusterMarker, buildSelectedMarker } from './buildEntryMarkers';
import { buildMeasurementShapes } from './buildMeasurementShapes';
import { GroundMap } from './GroundMap';
import { HiddenEntriesNotice } from './HiddenEntriesNotice';
import { ListLayerSection } from './ListLayerSection';
import { MapErrorNotice } from './MapNotices';
import { NewEntryButton } from './NewEntryButton';

interface EntryMapProps {
  controller: MapController;
  panelState: MapPanelState;
  markers?: readonly MapMarker[];
  polygons?: readonly MapPolygon[];
}

/** The map of the Map tab: a `GroundMap` with the user's entries, the selection and the measurement. */
export function EntryMap({
  controller,
  panelState: { panel, selectedEntry, handleMapPress, handleClusterPress },
  markers = [],
  polygons = [],
}: EntryMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { viewport, location } = controller;
  const { fix } = location;
  useStoredCamera(controller);
  const { data: clusters, isError, refetch } = useEntryClusters(viewport);
  const { hiddenListIds } = useMapLayers().layers;
  const entryGround = useGroundAtPoint(selectedEntry);
  const highlightedGround = panel?.kind === 'ground' ? panel.ground : entryGround;
  const measurement = panel?.kind === 'measurement' ? panel : null;
  const isFixVisible = !!fix && !!viewport && isWithinBounds(fix, viewport.bounds);
  const hasCrosshair = !isFixVisible && !selectedEntry && !measurement;

  const measured = useMemo(() => buildMeasurementShapes(measurement, t), [measurement, t]);
  const entryMarkers = useMemo(
    () => [
      ...(clusters ?? [])
        .filter(cluster => cluster.entryCount > 1 || cluster.entryId !== selectedEntry?.id)
        .map(cluster => buildClusterMarker(cluster, handleClusterPress, t)),
      ...(selectedEntry ? [buildSelectedMarker(selectedEntry)] : []),
    ],
    [clusters, selectedEntry, handleClusterPress, t],
  );

  return (
    <>
      {isError && <MapErrorNotice message={t('map.markersFailed')} onRetry={refetch} />}
      {hiddenListIds.length > 0 && <HiddenEntriesNotice />}
      <GroundMap
        controller={controller}
        highlightedGroundCode={highlightedGround?.groundCode}
        hasCrosshair={hasCrosshair}
        hasMarkerPriority={!!selectedEntry}
        markers={[...entryMarkers, ...markers, ...measured.markers]}
        polygons={[...polygons, ...measured.polygons]}
        polylines={measured.polylines}
        onPress={handleMapPress}
        onLongPress={point =>
          measurement
            ? handleMapPress(point)
            : navigation.navigate('EntryEditor', { preset: point })
        }
        layerSections={<ListLayerSection />}
        mainAction={
          viewport &&
          !measurement &&
          (isFixVisible || hasCrosshair) && (
            <NewEntryButton
              center={viewport.center}
              location={location}
              isFixVisible={isFixVisible}
            />
          )
        }
      />
    </>
  );
}
