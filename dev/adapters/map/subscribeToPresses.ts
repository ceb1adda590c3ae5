import type { Map as LeafletMap } from 'leaflet';
import type { MapViewProps } from '../../../src/platform/map';
import { convertToGeoPoint } from './leafletGeometry';

const LONG_PRESS_DELAY_MS = 500;

/** A long press is a held mouse button, a held touch or a right click. Listens until map removal. */
export function subscribeToPresses(
  map: LeafletMap,
  { onPress, onLongPress }: Pick<MapViewProps, 'onPress' | 'onLongPress'>,
): void {
  const subscription = new AbortController();
  const listenerOptions = { signal: subscription.signal };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let hasLongPressed = false;

  function cancelLongPress(): void {
    clearTimeout(timer);
  }

  // A held touch can trigger both the timer and the browser's contextmenu event.
  function reportLongPress(event: MouseEvent): void {
    if (!hasLongPressed) {
      hasLongPressed = true;
      onLongPress(convertToGeoPoint(map.mouseEventToLatLng(event)));
    }
  }

  function startPress(event: PointerEvent): void {
    cancelLongPress();
    hasLongPressed = false;
    if (event.isPrimary && event.button === 0) {
      timer = setTimeout(() => reportLongPress(event), LONG_PRESS_DELAY_MS);
    }
  }

  // The end of a held touch would otherwise click whatever the long press has opened.
  function suppressClick(event: TouchEvent): void {
    if (hasLongPressed && event.cancelable) {
      event.preventDefault();
    }
  }

  map.getContainer().addEventListener('touchend', suppressClick, listenerOptions);
  map.getContainer().addEventListener('pointerdown', startPress, listenerOptions);
  window.addEventListener('pointerup', cancelLongPress, listenerOptions);
  window.addEventListener('pointercancel', cancelLongPress, listenerOptions);
  map.on('dragstart zoomstart unload', cancelLongPress);
  map.on('contextmenu', event => reportLongPress(event.originalEvent));
  map.on('click', event => hasLongPressed || onPress(convertToGeoPoint(event.latlng)));
  map.on('unload', () => subscription.abort());
}
