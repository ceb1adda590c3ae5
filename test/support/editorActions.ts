import { screen, waitFor } from '@testing-library/react-native';
import {
  convertRowToEntry,
  SELECT_ENTRIES_SQL,
  type EntryRow,
} from '../../src/services/entries/entryRows';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { enterText, flushUpdates, pickDateTime, pressButton } from './renderApp';

/** Opens the editor from the Seasons tab, with roe deer preset and no position. */
export async function openNewEntry() {
  if (!screen.queryByLabelText('Add observation')) {
    await enterText('Search species', 'capreolus');
    await pressButton(/^Roe deer/);
  }
  await pressButton('Add observation');
  await screen.findByLabelText('Title');
  await flushUpdates();
}

export async function waitForEditorToClose() {
  await waitFor(() => expect(screen.queryByLabelText('Title') === null).toBe(true));
}

export async function saveAndCloseEditor() {
  await pressButton('Save');
  await waitForEditorToClose();
}

export async function selectSpecies(name: string) {
  await pressButton(/^Species:/);
  await enterText('Search species', name);
  await pressButton(new RegExp(`^${name}`));
}

export async function selectInstant(label: RegExp, date: string, time: string) {
  await pressButton(label);
  await pickDateTime(date);
  await pickDateTime(time);
}

export async function takePhoto() {
  await pressButton('Photo');
  await pressButton('Take photo');
  await screen.findAllByLabelText(/^Open photo/);
}

export async function getStoredEntries({ database }: FakePlatform) {
  return (await database.executeQuery<EntryRow>(SELECT_ENTRIES_SQL)).map(convertRowToEntry);
}

export function getMediaFilePaths({ fileSystem }: FakePlatform) {
  return [...fileSystem.files.keys()].filter(path =>
    path.startsWith(fileSystem.documentsDirectory),
  );
}
