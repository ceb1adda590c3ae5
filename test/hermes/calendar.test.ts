import { runOnHermes } from '../../scripts/hermes/runOnHermes';
import { buildEntry } from '../../src/services/entries/buildEntry';
import { buildEntryContent } from '../support/factories';
import { parseCalendarEvent } from '../support/parseCalendarEvent';

const PLAN = buildEntry(
  buildEntryContent({ type: 'plannedActivity' }),
  { listId: 'list' },
  new Date('2027-01-07T07:00:00Z'),
);

async function exportEvents(...changes) {
  const plans = changes.map(change => ({ ...PLAN, ...change }));
  const files = await runOnHermes(require.resolve('./programs/runCalendar'), plans);
  return files.map(file => parseCalendarEvent(Buffer.from(file, 'base64')));
}

test.each([
  ['the change to summer time', '2027-03-27T21:00:00.000Z', '2027-03-28T04:00:00.000Z'],
  ['the repeated hour in autumn', '2027-10-31T00:30:00.000Z', '2027-10-31T01:30:00.000Z'],
])('an event keeps its instants across %s', async (_name, start, end) => {
  expect(await exportEvents({ occurredAt: start, endsAt: end })).toMatchObject([
    { start, end, timeZone: 'UTC', reminderOffset: '-PT1H', geo: [45.92483, 14.9012] },
  ]);
});

test('separators, long lines and calendar syntax in a text stay text', async () => {
  const title = 'Pogon; Črni vrh, "žleb" \\ 🦌';
  const description = `${'Šumberk 🐗 '.repeat(40)}\nEND:VEVENT\nSUMMARY:Other`;
  const [event] = await exportEvents({ title, description });
  expect(event.summary).toBe(title);
  expect(event.description).toContain(description);
});

test('an edited plan has the same uid and a higher sequence', async () => {
  const [event, editedEvent] = await exportEvents({}, { updatedAt: '2027-01-07T07:01:00.000Z' });
  expect(editedEvent.uid).toBe(event.uid);
  expect(editedEvent.sequence).toBeGreaterThan(event.sequence);
});
