import { buildEntryContent, seedList } from '../../../../test/support/factories';
import { createEmptyDatabase } from '../../../../test/support/testDatabase';
import { REFERENCE_CONTENT } from '../../../data/referenceContent';
import { createI18n } from '../../../i18n';
import { buildPlanPreset, buildResultPreset } from '../planPresets';
import { formatCountdown } from '../planSchedule';
import { getPlanSeasons } from '../planSeasons';
import { getUpcomingPlans } from '../upcomingPlans';

const { t } = createI18n('en');

function buildPlan(localStart, localEnd, overrides = {}) {
  return buildEntryContent({
    type: 'plannedActivity',
    occurredAt: new Date(localStart).toISOString(),
    ...(localEnd && { endsAt: new Date(localEnd).toISOString() }),
    ...overrides,
  });
}

test('upcoming plans are ordered by start, followed by those that have just ended', async () => {
  const database = await createEmptyDatabase();
  await seedList(database, 'Hunts', [
    buildPlan('2027-02-01T06:00', null, { title: 'February' }),
    buildPlan('2027-01-15T06:00', '2027-01-15T09:00', { title: 'Ended' }),
    buildPlan('2027-01-14T06:00', '2027-01-14T09:00', { title: 'Yesterday' }),
    buildPlan('2027-01-14T16:00', null, { title: 'Yesterday without an end' }),
    buildPlan('2027-01-15T09:00', null, { type: 'harvest' }),
  ]);
  await seedList(database, 'Club', [
    buildPlan('2027-01-16T06:00', '2027-01-16T09:00', { title: 'Tomorrow' }),
    buildPlan('2027-01-13T06:00', '2027-01-17T09:00', { title: 'Started' }),
  ]);
  const plans = await getUpcomingPlans(database, new Date('2027-01-15T10:00'), 10);
  expect(plans.map(plan => plan.title)).toEqual(['Started', 'Tomorrow', 'February', 'Ended']);
});

test.each([
  ['2027-01-13T23:59', 'In 3 days'],
  ['2027-01-15T23:59', 'Tomorrow'],
  ['2027-01-16T00:00', 'Today'],
  ['2027-01-16T06:00', 'Started'],
  ['2027-01-16T09:00', 'Ended'],
])('at %s the countdown is "%s"', (now, expectedText) => {
  const plan = buildPlan('2027-01-16T06:00', '2027-01-16T09:00');
  expect(formatCountdown(plan, new Date(now), t)).toBe(expectedText);
});

test.each([
  ['2027-01-16T05:40', null, '2027-01-16T05:40'],
  ['2027-01-16T05:40', '2027-01-16T09:00', '2027-01-16T05:40'],
  ['2027-01-16T07:15', '2027-01-16T09:00', '2027-01-16T07:15'],
  ['2027-01-18T12:00', '2027-01-16T09:00', '2027-01-16T06:00'],
  ['2027-01-18T12:00', null, '2027-01-16T06:00'],
])('a result recorded at %s of a plan that ends at %s is dated %s', (now, end, expectedTime) => {
  const preset = buildResultPreset(buildPlan('2027-01-16T06:00', end), new Date(now));
  expect(new Date(preset.occurredAt)).toEqual(new Date(expectedTime));
});

test('a plan at a facility with the longest title gets a title that can be saved', () => {
  const facility = buildEntryContent({ title: 'x'.repeat(80) });
  expect(buildPlanPreset(facility, new Date('2027-01-15T10:20'), t).title).toHaveLength(80);
});

test.each([
  ['roe-deer', '2026-12-31T16:00', '2026-12-31T23:00', null],
  ['roe-deer', '2026-12-31T16:00', '2027-01-01T09:00', 'endingSeason'],
  ['roe-deer', '2027-01-01T00:30', null, 'closedSeason'],
  ['wild-boar', '2026-12-31T16:00', '2027-01-01T09:00', null],
  ['brown-bear', '2027-01-16T06:00', null, 'protectedSpecies'],
  [null, '2027-01-16T06:00', null, null],
])('%s from %s to %s has the warning %s', (speciesId, start, end, expectedWarning) => {
  const { warning } = getPlanSeasons(REFERENCE_CONTENT, buildPlan(start, end, { speciesId }));
  expect(warning).toBe(expectedWarning);
});
