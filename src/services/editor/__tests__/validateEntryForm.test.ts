import fc from 'fast-check';
import { buildEntryContent } from '../../../../test/support/factories';
import { ENTRY_TYPES } from '../../../types/entry';
import { buildEntry } from '../../entries/buildEntry';
import { createEntryForm } from '../createEntryForm';
import { validateEntryForm } from '../validateEntryForm';

const now = new Date('2027-01-15T09:00:00Z');
const FORM_DEFAULTS = {
  now,
  list: { id: 'list', name: 'Hides' },
  language: 'sl',
  coordinateSystem: 'wgs',
};

function validateChanges(changes, savedEntry = null) {
  const form = { ...createEntryForm(savedEntry ?? buildEntryContent(), FORM_DEFAULTS), ...changes };
  return validateEntryForm(form, { savedEntry, suggestedTitle: 'Observation', now });
}

test.each([
  [{ title: 'x'.repeat(81) }, { title: 'title' }],
  [{ description: 'x'.repeat(2001) }, { description: 'description' }],
  [{ occurredAt: '2027-01-15T09:05:01.000Z' }, { occurredAt: 'occurredAt' }],
  [{ animalCount: '2,5' }, { animalCount: 'animalCount' }],
  [{ animalCount: '1.000' }, { animalCount: 'ambiguousNumber' }],
  [
    { type: 'harvest', weightKg: '18 kg', animalCount: '0' },
    { weightKg: 'weightKg', animalCount: 'animalCount' },
  ],
  [{ type: 'damage', areaSquareMeters: '1.500' }, { areaSquareMeters: 'ambiguousNumber' }],
  [{ type: 'plannedActivity', groupCode: 'abc' }, { groupCode: 'groupCode' }],
  [{ type: 'plannedActivity', endsAt: '2027-01-07T06:00:00.000Z' }, { endsAt: 'endsAt' }],
])('rejects invalid input %#', (changes, expectedErrors) => {
  expect(validateChanges(changes)).toEqual({ content: null, errors: expectedErrors });
});

test('accepts five minutes of clock skew and a blank title', () => {
  const { content } = validateChanges({ title: '  ', occurredAt: '2027-01-15T09:05:00.000Z' });
  expect(content.title).toBe('Observation');
});

test('neither validates nor saves the details of another type', () => {
  const { content } = validateChanges({
    weightKg: 'heavy',
    facilityKind: 'hide',
    animalCount: '3',
  });
  expect(content).toEqual(buildEntryContent({ animalCount: 3 }));
});

test('an imported detail of another type stays until the type changes', () => {
  const savedEntry = buildEntry(
    buildEntryContent({ type: 'event', weightKg: 14 }),
    { listId: 'list' },
    now,
  );
  expect(validateChanges({ title: 'Roadkill' }, savedEntry).content.weightKg).toBe(14);
  expect(validateChanges({ type: 'facility' }, savedEntry).content).not.toHaveProperty('weightKg');
});

test('an unedited form gives back exactly the saved content', () => {
  const thousandths = fc.integer({ min: 1, max: 9_999_000 }).map(value => value / 1000);
  const overridesArbitrary = fc.record(
    {
      type: fc.constantFrom(...ENTRY_TYPES),
      description: fc.string(),
      speciesId: fc.constantFrom('roe-deer', 'unknown-species'),
      lat: fc.double({ min: -89, max: 89, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
      occurredAt: fc.constant('2026-10-25T00:30:12.345Z'),
      sex: fc.constant('male'),
      ageClass: fc.constant('adult'),
      animalCount: fc.integer({ min: 1, max: 9999 }),
      weightKg: thousandths,
      areaSquareMeters: thousandths,
      accuracyMeters: thousandths,
      tagNumber: fc.constant('007'),
      cropName: fc.constant('Koruza'),
      facilityKind: fc.constant('hide'),
      eventKind: fc.constant('other'),
      endsAt: fc.constant('2027-02-01T12:00:00.000Z'),
      groupCode: fc.constant('GABER27'),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(overridesArbitrary, overrides => {
      const expectedContent = buildEntryContent(overrides);
      const savedEntry = buildEntry(expectedContent, { listId: 'list' }, now);
      expect(validateChanges({}, savedEntry).content).toEqual(expectedContent);
    }),
    { seed: 1 },
  );
});
