import type { PlatformServices } from '../../platform/PlatformServices';
import type { Entry, EntryContent, List, Media } from '../../types/entry';
import { buildEntry } from '../entries/buildEntry';
import { buildEntryUpserts } from '../entries/entryRows';
import { buildFileDeletionInserts, purgePendingFiles } from '../entries/fileDeletions';
import { buildList, buildListUpserts, getLists } from '../lists/listRepository';
import type { MediaItem } from '../media/mediaFiles';
import { buildMediaUpserts } from '../media/mediaRepository';
import { updateStoredValue } from '../storage/storedValue';
import { removeDraft } from './entryDrafts';
import type { EntryForm } from './entryForm';
import type { EditorSession } from './loadEditorSession';
import { findTargetList, STORED_LAST_LIST_ID } from './targetList';

/** Media without a GPS position of its own has the entry's, also after that is corrected. */
function attachMediaItem(item: MediaItem, entry: Entry, previousEntry: Entry | null): Media {
  const hasOwnPosition =
    item.lat !== null && (item.lat !== previousEntry?.lat || item.lon !== previousEntry.lon);
  const { lat, lon } = hasOwnPosition ? item : entry;
  return { ...item, entryId: entry.id, lat, lon };
}

/** Resolves to the entry's list. When it rejects, nothing has changed. */
export async function saveEntry(
  platform: Pick<PlatformServices, 'database' | 'keyValueStore' | 'fileSystem' | 'clock'>,
  { entryId, savedEntry, savedMedia }: EditorSession,
  form: EntryForm,
  content: EntryContent,
): Promise<List> {
  const { database, keyValueStore, clock } = platform;
  const now = clock.now();
  const existingList = findTargetList(await getLists(database), form.list);
  const list = existingList ?? buildList(form.list.name, now);
  const identity = { id: entryId, listId: list.id, createdAt: savedEntry?.createdAt };
  const entry = buildEntry(content, identity, now);
  const removedMedia = savedMedia.filter(({ id }) => form.removedMediaIds.includes(id));
  const removedPaths = removedMedia.map(({ localPath }) => localPath);
  const media = [...savedMedia.filter(item => !removedMedia.includes(item)), ...form.capturedMedia];

  await database.executeBatch([
    ...buildListUpserts(existingList ? [] : [list]),
    ...buildEntryUpserts([entry]),
    ...buildMediaUpserts(media.map(item => attachMediaItem(item, entry, savedEntry))),
    ...removedMedia.map(({ id }) => ({ sql: 'DELETE FROM media WHERE id = ?', parameters: [id] })),
    ...buildFileDeletionInserts(removedPaths),
  ]);

  // The entry is saved. The next start removes a remaining draft or file.
  await Promise.allSettled([
    removeDraft(keyValueStore, entryId),
    list.id !== savedEntry?.listId &&
      updateStoredValue(keyValueStore, STORED_LAST_LIST_ID, () => list.id),
    removedPaths.length > 0 && purgePendingFiles(platform, removedPaths),
  ]);
  return list;
}
