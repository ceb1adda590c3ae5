import { fireEvent, screen } from '@testing-library/react-native';
import { getLists } from '../../src/services/lists/listRepository';
import { createFakePlatform } from '../fakes/createFakePlatform';
import {
  getStoredEntries,
  openNewEntry,
  saveAndCloseEditor,
  selectInstant,
  selectSpecies,
} from '../support/editorActions';
import { seedList } from '../support/factories';
import { enterText, pressButton, pressControl, renderApp } from '../support/renderApp';

let platform;

beforeEach(async () => {
  platform = await createFakePlatform();
});

test('Save alone records one entry with a suggested title, also when pressed twice', async () => {
  await renderApp(platform);
  await openNewEntry();
  await screen.findByText(/GPS ±6 m/);
  const saveButton = screen.getByLabelText('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByText('Saved to “My entries”');
  await screen.findByLabelText('Add observation');
  const lists = await getLists(platform.database);
  expect(lists).toMatchObject([{ name: 'My entries' }]);
  expect(await getStoredEntries(platform)).toMatchObject([
    {
      listId: lists[0].id,
      type: 'observation',
      title: 'Roe deer',
      speciesId: 'roe-deer',
      lat: 45.92483,
      lon: 14.9012,
      accuracyMeters: 6,
    },
  ]);
});

test('a harvest shows the season of its class, and is saved outside it with a note', async () => {
  await renderApp(platform);
  await openNewEntry();
  await pressControl('radio', 'Harvest');
  await selectSpecies('Red deer');
  await screen.findByText('Open · 2 of 4');
  await pressControl('radio', 'Female calf');
  await screen.findByText('Open');
  expect(screen.queryByText(/The season is closed/)).toBeNull();

  await pressControl('radio', 'Hind');
  await screen.findByText('Closed');
  await screen.findByText(/The season is closed on this date/);
  await enterText('Weight (kg)', '78,5');
  await enterText('Tag number', 'A 123');
  await saveAndCloseEditor();

  expect(await getStoredEntries(platform)).toMatchObject([
    {
      type: 'harvest',
      title: 'Red deer, hind',
      sex: 'female',
      ageClass: 'adult',
      weightKg: 78.5,
      tagNumber: 'A 123',
    },
  ]);
});

test('the badge follows the date, and another species starts without a class', async () => {
  await renderApp(platform);
  await openNewEntry();
  await pressControl('radio', 'Harvest');
  await pressControl('radio', 'Buck');
  await screen.findByText('Closed');
  await selectInstant(/^Date and time/, '2026-06-01', '05:10');
  await screen.findByText('Open');

  await selectSpecies('Brown bear');
  await screen.findByText(/This species is protected/);
  expect(screen.getByRole('radio', { name: 'Male' })).not.toBeChecked();
});

test('only a planned activity may be in the future', async () => {
  await renderApp(platform);
  await openNewEntry();
  await selectInstant(/^Date and time/, '2027-01-16', '08:00');
  await pressButton('Save');
  await screen.findByText('Only a planned activity can be in the future.');

  await pressControl('radio', 'Planned');
  expect(screen.queryByText(/^Only a planned activity/)).toBeNull();
  await selectInstant(/^Ends:/, '2027-01-16', '13:30');
  await enterText('Group code', 'gaber27');
  await saveAndCloseEditor();

  expect(await getStoredEntries(platform)).toMatchObject([
    {
      type: 'plannedActivity',
      occurredAt: new Date('2027-01-16T08:00').toISOString(),
      endsAt: new Date('2027-01-16T13:30').toISOString(),
      groupCode: 'GABER27',
    },
  ]);
});

test('a list can be created or chosen, and the next entry starts in the last one used', async () => {
  await seedList(platform.database, 'Hides');
  await renderApp(platform);
  await openNewEntry();
  await pressButton('List: Hides');
  await pressButton('New list');
  await enterText(/name$/i, '2027');
  await pressButton(/^Create/);
  await pressButton('List: 2027');
  await pressControl('radio', 'Hides');
  await saveAndCloseEditor();

  await openNewEntry();
  expect(screen.getByLabelText('List: Hides')).toBeOnTheScreen();
});

test('a failed save is reported and keeps the form', async () => {
  await renderApp(platform);
  await openNewEntry();
  await enterText('Title', 'Doe with fawns');
  jest.spyOn(platform.database, 'executeBatch').mockRejectedValueOnce(new Error('disk full'));
  await pressButton('Save');
  await screen.findByText(/^The entry was not saved/);
  expect(await getStoredEntries(platform)).toEqual([]);

  await saveAndCloseEditor();
  expect(await getStoredEntries(platform)).toMatchObject([{ title: 'Doe with fawns' }]);
});
