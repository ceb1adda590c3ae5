import simplify from 'simplify-js';
import { getForwardIndex, joinArcs } from './buildTopology';
import { findCrossingArcs } from './findCrossingArcs';
import { projectToMeters } from './planarGeometry';
import type { Position } from './sourceGround';

/** Bounded, because no refinement removes a crossing that the source itself has. */
const MAX_UNCROSSING_ROUNDS = 6;

/** Douglas–Peucker: keeps both ends, and stays within `toleranceMeters` of every vertex. */
function simplifyArc(arc: Position[], toleranceMeters: number): Position[] {
  const points = arc.map(position => {
    const [x, y] = projectToMeters(position);
    return { x, y, position };
  });
  return (simplify(points, toleranceMeters, true) as typeof points).map(point => point.position);
}

/**
 * Simplifies each arc once for both of its sides. An arc keeps more detail where one of `rings`
 * would collapse or where it would cross an arc.
 */
export function simplifyArcs(
  arcs: Position[][],
  rings: number[][],
  toleranceMeters: number,
): Position[][] {
  const simplifiedArcs = arcs.map(arc => simplifyArc(arc, toleranceMeters));
  const tolerances = arcs.map(() => toleranceMeters);

  function refineArc(arcIndex: number): void {
    tolerances[arcIndex] /= 3;
    simplifiedArcs[arcIndex] = simplifyArc(arcs[arcIndex], tolerances[arcIndex]);
  }

  for (const ring of rings) {
    while (joinArcs(simplifiedArcs, ring).length < 4) {
      ring.map(getForwardIndex).forEach(refineArc);
    }
  }
  for (let roundIndex = 0; roundIndex < MAX_UNCROSSING_ROUNDS; roundIndex += 1) {
    const crossingArcs = findCrossingArcs(simplifiedArcs);
    if (crossingArcs.size === 0) {
      break;
    }
    crossingArcs.forEach(refineArc);
  }
  return simplifiedArcs;
}
