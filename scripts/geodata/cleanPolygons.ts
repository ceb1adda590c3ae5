import { ruler } from './planarGeometry';
import type { Position, Ring } from './sourceGround';

/** Rounding to six decimals separates the two sides of a zero-width spike by up to 0.14 m. */
const MAX_SPIKE_WIDTH_METERS = 0.2;
const MIN_RING_AREA_SQUARE_METERS = 100;
const MIN_MEAN_RING_WIDTH_METERS = 1;

/** True when the boundary returns from `tip` along the same line, or `tip` is a duplicate. */
function isSpikeTip(previous: Position, tip: Position, next: Position): boolean {
  const dotProduct =
    (previous[0] - tip[0]) * (next[0] - tip[0]) * ruler.kx ** 2 +
    (previous[1] - tip[1]) * (next[1] - tip[1]) * ruler.ky ** 2;
  return (
    dotProduct >= 0 &&
    (ruler.pointToSegmentDistance(next, previous, tip) < MAX_SPIKE_WIDTH_METERS ||
      ruler.pointToSegmentDistance(previous, tip, next) < MAX_SPIKE_WIDTH_METERS)
  );
}

function removeSpikes(ring: Ring): Ring {
  const path: Position[] = [];
  for (const position of ring) {
    while (path.length >= 2 && isSpikeTip(path.at(-2)!, path.at(-1)!, position)) {
      path.pop();
    }
    path.push(position);
  }
  // The same test where the end of the ring meets its start.
  while (path.length >= 3) {
    if (isSpikeTip(path.at(-2)!, path.at(-1)!, path[0])) {
      path.pop();
    } else if (isSpikeTip(path.at(-1)!, path[0], path[1])) {
      path.shift();
    } else {
      return [...path, path[0]];
    }
  }
  return [];
}

function isSliver(ring: Ring): boolean {
  const area = ruler.area([ring]);
  return (
    area < MIN_RING_AREA_SQUARE_METERS ||
    (2 * area) / ruler.lineDistance(ring) < MIN_MEAN_RING_WIDTH_METERS
  );
}

/** Closes the rings and removes duplicate vertices, zero-width spikes, and sliver parts and holes. */
export function cleanPolygons(polygons: Ring[][]): Ring[][] {
  return polygons
    .map(rings => rings.map(removeSpikes))
    .filter(([outerRing]) => !isSliver(outerRing))
    .map(rings => rings.filter(ring => !isSliver(ring)));
}
