import type { RouteProp } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { GroupMapLayer } from '../components/group/GroupMapLayer';
import { EntryMap } from '../components/map/EntryMap';
import { MapPanels } from '../components/map/MapPanels';
import { useMapController } from '../hooks/map/useMapController';
import { useMapPanel } from '../hooks/map/useMapPanel';
import { useRequestedEntry } from '../hooks/map/useRequestedEntry';
import { useDownwindPolygons } from '../hooks/wind/useDownwindPolygons';
import { useWindForecast } from '../hooks/wind/useWindForecast';
import type { TabParamList } from '../navigation/routes';

export default function MapScreen({
  route,
}: {
  route: RouteProp<TabParamList, 'Map'>;
}): ReactElement {
  const { t } = useTranslation();
  const controller = useMapController();
  const panelState = useMapPanel(controller);
  const { panel, openPanel, showEntry } = panelState;
  useRequestedEntry(controller.viewport && route.params, showEntry);
  const isMeasuring = panel?.kind === 'measurement';
  const wind = useWindForecast(panelState);
  const polygons = useDownwindPolygons(wind, controller.viewport);
  return (
    <Screen
      title={t('navigation.Map')}
      navigationButton="menu"
      actions={
        <>
          <IconButton
            icon="ruler"
            label={t('map.measure.label')}
            isDisabled={isMeasuring}
            onPress={() => openPanel({ kind: 'measurement', mode: 'distance', points: [] })}
          />
          <IconButton
            icon="magnify"
            label={t('map.search.title')}
            isDisabled={isMeasuring}
            onPress={() => openPanel({ kind: 'search' })}
          />
        </>
      }
    >
      <GroupMapLayer controller={controller} isInteractive={!isMeasuring}>
        {markers => (
          <EntryMap
            controller={controller}
            panelState={panelState}
            markers={markers}
            polygons={polygons}
          />
        )}
      </GroupMapLayer>
      <MapPanels controller={controller} panelState={panelState} wind={wind} />
    </Screen>
  );
}
