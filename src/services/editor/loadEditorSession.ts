import { v4 as generateUuid } from 'uuid';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { Entry, EntryContent, Media } from '../../types/entry';
import { getEntry } from '../entries/entryRepository';
import { getLists } from '../lists/listRepository';
import { getEntryMedia } from '../media/mediaRepository';
import { readStoredValue } from '../storage/storedValue';
import { createEntryForm, type FormDefaults } from './createEntryForm';
import { loadUnsavedDrafts, type EntryDraft } from './entryDrafts';
import type { EntryForm } from './entryForm';
import { selectInitialList, STORED_LAST_LIST_ID } from './targetList';

export type EntryPreset = Partial<EntryContent> & { listId?: string };

/** The stored state at the time when the editor opened. */
export interface EditorSession {
  /** Assigned before the first save, so that repeating a save cannot duplicate the entry. */
  entryId: string;
  savedEntry: Entry | null;
  savedMedia: Media[];
  initialForm: EntryForm;
  isResumedDraft: boolean;
  /** The latest unsaved draft of another entry. */
  otherDraft: EntryDraft | undefined;
}

interface SessionRequest extends Pick<FormDefaults, 'language' | 'coordinateSystem'> {
  entryId?: string;
  preset?: EntryPreset;
  defaultListName: string;
}

/** Resolves to null when `entryId` names neither a saved entry nor a draft. */
export async function loadEditorSession(
  platform: Pick<PlatformServices, 'database' | 'keyValueStore' | 'clock'>,
  { entryId, preset = {}, defaultListName, ...formDefaults }: SessionRequest,
): Promise<EditorSession | null> {
  const { database, keyValueStore, clock } = platform;
  const [savedEntry, savedMedia, drafts, lists, lastListId] = await Promise.all([
    entryId ? getEntry(database, entryId) : null,
    entryId ? getEntryMedia(database, entryId) : [],
    loadUnsavedDrafts(platform),
    getLists(database),
    readStoredValue(keyValueStore, STORED_LAST_LIST_ID),
  ]);
  const draft = drafts.find(candidate => candidate.entryId === entryId);
  if (entryId && !savedEntry && !draft) {
    return null;
  }
  const content = savedEntry ?? preset;
  const list = selectInitialList(lists, [content.listId, lastListId], defaultListName);
  return {
    entryId: entryId ?? generateUuid(),
    savedEntry,
    savedMedia,
    // A draft may be resumed far from where it began, so the GPS must not fill in its position.
    initialForm: draft
      ? { ...draft.form, location: { ...draft.form.location, isAutomatic: false } }
      : createEntryForm(content, { ...formDefaults, list, now: clock.now() }),
    isResumedDraft: !!draft,
    otherDraft: drafts.find(candidate => candidate !== draft),
  };
}
