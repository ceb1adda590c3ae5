import * as leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { SLOVENIA_OUTLINE } from '../../../src/data/sloveniaOutline';
import { MAX_MAP_ZOOM, MIN_MAP_ZOOM, type MapCamera } from '../../../src/platform/map';
import { colors } from '../../../src/theme';
import { baseMapColors } from '../../../src/theme/mapStyles';
import { convertToLatLng } from './leafletGeometry';

export const RAISED_PANE = 'raised';
const OUTLINE_PANE = 'outline';
/** Above this zoom the outline visibly departs from the ground boundaries. */
const MAX_OUTLINE_ZOOM = 10;

/** A map whose only base layer is the outline of Slovenia. It follows the size of `container`. */
export function createLeafletMap(container: HTMLElement, camera: MapCamera): leaflet.Map {
  const map = leaflet.map(container, {
    minZoom: MIN_MAP_ZOOM,
    maxZoom: MAX_MAP_ZOOM,
    zoomSnap: 0,
    zoomAnimation: false,
    fadeAnimation: false,
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    tapHold: false,
  });
  map.createPane(OUTLINE_PANE).style.zIndex = '100';
  map.createPane(RAISED_PANE).style.zIndex = '450';
  map.on('zoomend', () => {
    container.style.background =
      map.getZoom() > MAX_OUTLINE_ZOOM ? baseMapColors.land : colors.screenBackground;
  });
  map.setView(convertToLatLng(camera.center), camera.zoom);
  leaflet
    .polygon(SLOVENIA_OUTLINE.map(convertToLatLng), {
      pane: OUTLINE_PANE,
      interactive: false,
      stroke: false,
      fillColor: baseMapColors.land,
      fillOpacity: 1,
    })
    .addTo(map);

  // The container of an inactive screen has no size.
  const observer = new ResizeObserver(() => container.clientHeight > 0 && map.invalidateSize());
  observer.observe(container);
  return map.on('unload', () => observer.disconnect());
}
