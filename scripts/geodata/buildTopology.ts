import { mergeArcs } from 'topojson-client';
import { topology } from 'topojson-server';
import type { MultiPolygon } from 'topojson-specification';
import { cleanPolygons } from './cleanPolygons';
import type { Position, Ring, SourceGround } from './sourceGround';

/** Arc indexes by polygon and ring. */
export type ArcPolygons = number[][][];

interface GroundTopology {
  arcs: Position[][];
  getGroundPolygons(ground: SourceGround): ArcPolygons;
  /** The outline of `grounds` without the boundaries between them. */
  mergeGrounds(grounds: readonly SourceGround[]): ArcPolygons;
}

/** Removes the direction from a TopoJSON arc index. */
export function getForwardIndex(arcIndex: number): number {
  return arcIndex < 0 ? -arcIndex - 1 : arcIndex;
}

export function joinArcs(arcs: Position[][], arcIndexes: number[]): Ring {
  const path = arcIndexes.flatMap(arcIndex => {
    const arc = arcs[getForwardIndex(arcIndex)];
    return (arcIndex < 0 ? arc.toReversed() : arc).slice(1);
  });
  return [...path, path[0]];
}

/** Splits the boundaries into arcs, each shared by the grounds on its two sides. */
export function buildTopology(allGrounds: readonly SourceGround[]): GroundTopology {
  const result = topology(
    Object.fromEntries(
      allGrounds.map(({ code, polygons }) => [
        code,
        { type: 'MultiPolygon', coordinates: polygons },
      ]),
    ),
  );
  const arcs = result.arcs as Position[][];
  const getGeometry = ({ code }: SourceGround): MultiPolygon =>
    result.objects[code] as MultiPolygon;
  const hasArea = (ring: number[]): boolean => cleanPolygons([[joinArcs(arcs, ring)]]).length > 0;
  return {
    arcs,
    getGroundPolygons: ground => getGeometry(ground).arcs,
    mergeGrounds: grounds =>
      mergeArcs(result, grounds.map(getGeometry))
        .arcs.map(rings => rings.filter(hasArea))
        .filter(rings => rings.length > 0),
  };
}
