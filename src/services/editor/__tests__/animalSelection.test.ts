import { REFERENCE_CONTENT } from '../../../data/referenceContent';
import { getAnimalSelection } from '../animalSelection';

test.each([
  ['harvest', null, null, 2, 4],
  ['harvest', null, 'adult', 0, 2],
  ['harvest', 'male', null, 2, 3],
  ['harvest', 'female', 'firstYear', 1, 1],
  ['observation', 'female', 'firstYear', 2, 4],
])(
  'a red deer %s in January with sex %s and age class %s has %i of %i seasons open',
  (type, sex, ageClass, expectedOpenCount, expectedSeasonCount) => {
    const form = { type, speciesId: 'red-deer', sex, ageClass, occurredAt: '2027-01-15T09:00:00Z' };
    const { status } = getAnimalSelection(REFERENCE_CONTENT, form, null);
    expect(status.openSeasonCount).toBe(expectedOpenCount);
    expect(status.seasonStatuses).toHaveLength(expectedSeasonCount);
  },
);
