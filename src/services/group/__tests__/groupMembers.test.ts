import { listMembers } from '../groupMembers';

const CREATION_TIME_MS = Date.parse('2027-01-15T06:00:00.000Z');

function buildPoint(displayName, idNumber) {
  return {
    id: `00000000-0000-5000-8000-${idNumber.toString(16).padStart(12, '0')}`,
    code: 'POGON27',
    displayName,
    lat: 46,
    lon: 15,
    note: '',
    createdAt: '2027-01-15T06:00:00.000Z',
    expiresAt: '2027-01-15T07:00:00.000Z',
  };
}

test('the user comes first, and equal names get different numbers', () => {
  const points = [
    buildPoint('Jože', 147),
    buildPoint('Zala', 1),
    buildPoint('joze', 247),
    buildPoint('Jože', 12),
    buildPoint('Črt', 2),
  ];
  expect(listMembers(points, points[1].id, CREATION_TIME_MS).map(member => member.name)).toEqual([
    'Zala',
    'Črt',
    'Jože #12',
    'Jože #147',
    'joze #247',
  ]);
});

test.each([
  [-3_000, [{ ageMs: 0, remainingMinutes: 60, isRenewable: false }]],
  [2_999_999, [{ remainingMinutes: 11, isRenewable: false }]],
  [3_000_000, [{ remainingMinutes: 10, isRenewable: true }]],
  [3_599_999, [{ remainingMinutes: 1 }]],
  [3_600_000, []],
])('a point %i ms after its creation', (ageMs, expectedMembers) => {
  const point = buildPoint('Ana', 1);
  expect(listMembers([point], point.id, CREATION_TIME_MS + ageMs)).toMatchObject(expectedMembers);
});
