import type { TFunction } from 'i18next';
import type { GeoPoint, LocationFix } from '../../types/geo';
import type { GroundPosition } from '../../types/ground';
import type { Formatters } from '../common/formatters';
import { measurePath } from '../coordinates/measurePath';
import { joinTextParts } from '../entries/formatEntry';

const MIN_BEARING_DISTANCE_METERS = 5;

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
  const accuracy = t('map.position.accuracy', { distance: formatDistance(fix.accuracyMeters) });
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

/** "410 m NE of you". A bearing is meaningless for a `target` that is only a few steps away. */
export function describeOffset(
  fix: LocationFix,
  target: GeoPoint,
  { t, formatters }: TextContext,
): string {
  const { distanceMeters, bearingDegrees } = measurePath(fix, target);
  return distanceMeters < MIN_BEARING_DISTANCE_METERS
    ? t('map.atUser')
    : t('map.distanceFromUser', {
        distance: formatters.formatDistance(distanceMeters),
        direction: formatters.formatCompassPoint(bearingDegrees),
      });
}
