import { z } from 'zod';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { KeyValueStore } from '../../platform/storage';
import { getEntry } from '../entries/entryRepository';
import { getEntryMedia } from '../media/mediaRepository';
import {
  readStoredValue,
  updateStoredValue,
  type StoredValueDefinition,
} from '../storage/storedValue';
import { entryFormSchema } from './entryForm';

const entryDraftSchema = z.object({
  entryId: z.string(),
  /** `updatedAt` of the entry when editing began; null for a new entry. */
  baseUpdatedAt: z.string().nullable(),
  form: entryFormSchema,
});

export type EntryDraft = z.infer<typeof entryDraftSchema>;

/** One draft for each entry, the most recently changed first. */
const STORED_DRAFTS: StoredValueDefinition<EntryDraft[]> = {
  key: 'entryDrafts',
  schema: z.array(entryDraftSchema),
  defaultValue: [],
};

export async function writeDraft(store: KeyValueStore, draft: EntryDraft): Promise<void> {
  await updateStoredValue(store, STORED_DRAFTS, drafts => [
    draft,
    ...drafts.filter(({ entryId }) => entryId !== draft.entryId),
  ]);
}

export async function removeDraft(store: KeyValueStore, entryId: string): Promise<void> {
  await updateStoredValue(store, STORED_DRAFTS, drafts =>
    drafts.filter(draft => draft.entryId !== entryId),
  );
}

/** Also removes the drafts that remained because the app stopped just after saving their entries. */
export async function loadUnsavedDrafts({
  database,
  keyValueStore,
}: Pick<PlatformServices, 'database' | 'keyValueStore'>): Promise<EntryDraft[]> {
  const unsavedDrafts: EntryDraft[] = [];
  for (const draft of await readStoredValue(keyValueStore, STORED_DRAFTS)) {
    const savedEntry = await getEntry(database, draft.entryId);
    const savedMediaIds = (await getEntryMedia(database, draft.entryId)).map(({ id }) => id);
    const capturedMedia = draft.form.capturedMedia.filter(({ id }) => !savedMediaIds.includes(id));
    if (savedEntry && savedEntry.updatedAt !== draft.baseUpdatedAt && capturedMedia.length === 0) {
      await removeDraft(keyValueStore, draft.entryId).catch(() => undefined);
    } else {
      unsavedDrafts.push({ ...draft, form: { ...draft.form, capturedMedia } });
    }
  }
  return unsavedDrafts;
}
