import type { GeoPoint } from '../../types/geo';
import { getScreenOffset } from '../map/mapCamera';

export const AVATAR_SIZE = 30;
export const CAPTION_HEIGHT = 20;
const CHARACTER_WIDTH = 6.5;
/** From the centre of an avatar down to the centre of its caption. */
const CAPTION_OFFSET = (AVATAR_SIZE + CAPTION_HEIGHT) / 2;

interface CaptionedPoint {
  position: GeoPoint;
  caption: string;
  isSelected: boolean;
}

/** The selected point, and the points whose caption is covered by no avatar or earlier caption. */
export function selectLegibleCaptions<Point extends CaptionedPoint>(
  points: readonly Point[],
  zoom: number,
): Point[] {
  const legiblePoints = points.filter(point => point.isSelected);

  function isCovered(point: Point, other: Point): boolean {
    const [x, y] = getScreenOffset(point.position, other.position, zoom);
    const gap = Math.abs(x) - (point.caption.length * CHARACTER_WIDTH) / 2;
    const isUnderAvatar = gap < AVATAR_SIZE / 2 && Math.abs(y - CAPTION_OFFSET) < CAPTION_HEIGHT;
    const overlapsCaption =
      gap < (other.caption.length * CHARACTER_WIDTH) / 2 && Math.abs(y) < CAPTION_HEIGHT;
    return isUnderAvatar || (overlapsCaption && legiblePoints.includes(other));
  }

  for (const point of points) {
    if (!point.isSelected && !points.some(other => isCovered(point, other))) {
      legiblePoints.push(point);
    }
  }
  return legiblePoints;
}
