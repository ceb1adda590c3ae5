import simplify from 'simplify-js';
import { getForwardIndex, joinArcs } from './buildTopology';
import { projectToMeters } from './planarGeometry';
import type { Position } from './sourceGround';

/** Douglas–Peucker: keeps both ends, and stays within `toleranceMeters` of every vertex. */
function simplifyArc(arc: Position[], toleranceMeters: number): Position[] {
  const points = arc.map(position => {
    const [x, y] = projectToMeters(position);
    return { x, y, position };
  });
  return (simplify(points, toleranceMeters, true) as typeof points).map(point => point.position);
}

/** Simplifies each arc once for both of its sides. Each of `rings` keeps at least three vertices. */
export function simplifyArcs(
  arcs: Position[][],
  rings: number[][],
  toleranceMeters: number,
): Position[][] {
  const simplifiedArcs = arcs.map(arc => simplifyArc(arc, toleranceMeters));
  const tolerances = arcs.map(() => toleranceMeters);
  for (const ring of rings) {
    while (joinArcs(simplifiedArcs, ring).length < 4) {
      for (const arcIndex of ring.map(getForwardIndex)) {
        tolerances[arcIndex] /= 2;
        simplifiedArcs[arcIndex] = simplifyArc(arcs[arcIndex], tolerances[arcIndex]);
      }
    }
  }
  return simplifiedArcs;
}
