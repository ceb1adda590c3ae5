import Flatbush from 'flatbush';
import type { Position } from './sourceGround';

interface Segment {
  arcIndex: number;
  start: Position;
  end: Position;
}

function getBoundingBox({ start, end }: Segment): [number, number, number, number] {
  return [
    Math.min(start[0], end[0]),
    Math.min(start[1], end[1]),
    Math.max(start[0], end[0]),
    Math.max(start[1], end[1]),
  ];
}

/** True when the ends of `segment` are strictly on opposite sides of the line. */
function straddlesLine(segment: Segment, { start, end }: Segment): boolean {
  const getSide = ([x, y]: Position): number =>
    (end[0] - start[0]) * (y - start[1]) - (end[1] - start[1]) * (x - start[0]);
  return getSide(segment.start) * getSide(segment.end) < 0;
}

/** Indexes of the arcs that cross themselves or another arc. */
export function findCrossingArcs(arcs: Position[][]): Set<number> {
  const segments = arcs.flatMap((arc, arcIndex) =>
    arc.slice(1).map((end, index): Segment => ({ arcIndex, start: arc[index], end })),
  );
  if (segments.length === 0) {
    return new Set();
  }
  const spatialIndex = new Flatbush(segments.length);
  segments.forEach(segment => spatialIndex.add(...getBoundingBox(segment)));
  spatialIndex.finish();

  const crossingSegments = segments.filter(segment =>
    spatialIndex
      .search(...getBoundingBox(segment))
      .some(
        index => straddlesLine(segment, segments[index]) && straddlesLine(segments[index], segment),
      ),
  );
  return new Set(crossingSegments.map(segment => segment.arcIndex));
}
