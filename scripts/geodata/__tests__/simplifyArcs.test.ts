import { createRectangleRing } from '../../../test/fakes/fakeGroundDataSource';
import { simplifyArcs } from '../simplifyArcs';
import type { Position } from '../sourceGround';

/** The middle vertex is 111 m from the line between the ends. */
const BENT_ARC: Position[] = [
  [15, 46],
  [15.05, 46.001],
  [15.1, 46],
];

test('keeps only the vertices that deviate by more than the tolerance', () => {
  expect(simplifyArcs([BENT_ARC], [], 100)).toEqual([BENT_ARC]);
  expect(simplifyArcs([BENT_ARC], [], 200)).toEqual([[BENT_ARC[0], BENT_ARC[2]]]);
});

test('keeps a vertex without which two arcs would cross', () => {
  const adjacentArc: Position[] = [
    [15.05, 45.99],
    [15.05, 46.0005],
  ];
  expect(simplifyArcs([BENT_ARC, adjacentArc], [], 200)).toEqual([BENT_ARC, adjacentArc]);
});

test('keeps a ring that is smaller than the tolerance', () => {
  const ring = createRectangleRing(15, 46, 15.001, 46.001);
  expect(simplifyArcs([ring], [[0]], 400)).toEqual([ring]);
});
