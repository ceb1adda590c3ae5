import type { TFunction } from 'i18next';
import type { GeoPoint, LocationFix } from '../../types/geo';
import type { GroundPosition } from '../../types/ground';
import type { Formatters } from '../common/formatters';
import { measurePath } from '../coordinates/measurePath';
import { joinTextParts } from '../entries/formatEntry';

interface TextContext {
  t: TFunction;
  formatters: Formatters;
}

/** Returns the lines of the position label, its title first. */
export function describePosition(
  fix: LocationFix,
  position: GroundPosition | undefined,
  { t, formatters: { formatDistance } }: TextContext,
): string[] {
  const accuracy = t('entries.accuracy', { distance: formatDistance(fix.accuracyMeters) });
  if (!position) {
    return [accuracy];
  }
  if (position.isNearBoundary) {
    return [
      t('map.position.nearBoundary'),
      position.nearbyGrounds.map(ground => ground.name).join(' / '),
      joinTextParts([t('map.position.sideUnknown'), accuracy]),
    ];
  }
  const { ground } = position;
  const distance = formatDistance(position.boundaryDistanceMeters);
  return [
    ground ? joinTextParts([ground.name, ground.groundCode]) : t('map.position.outside'),
    joinTextParts([
      t(ground ? 'map.position.boundary' : 'map.position.nearestGround', { distance }),
      accuracy,
    ]),
  ];
}

/** "410 m NE of you". A bearing is meaningless for a `target` within the accuracy of `fix`. */
export function describeOffset(
  fix: LocationFix,
  target: GeoPoint,
  { t, formatters }: TextContext,
): string {
  const { distanceMeters, bearingDegrees } = measurePath(fix, target);
  return distanceMeters <= fix.accuracyMeters
    ? t('map.atUser', { distance: formatters.formatDistance(fix.accuracyMeters) })
    : t('map.distanceFromUser', {
        distance: formatters.formatDistance(distanceMeters),
        direction: formatters.formatCompassPoint(bearingDegrees),
      });
}
