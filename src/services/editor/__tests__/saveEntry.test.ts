import { createMemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import { createMemoryKeyValueStore } from '../../../../test/fakes/memoryKeyValueStore';
import { buildEntryContent } from '../../../../test/support/factories';
import { createMigratedDatabase } from '../../../../test/support/testDatabase';
import { getEntry } from '../../entries/entryRepository';
import { purgePendingFiles } from '../../entries/fileDeletions';
import { getLists } from '../../lists/listRepository';
import { storeCapture } from '../../media/mediaFiles';
import { getEntryMedia } from '../../media/mediaRepository';
import { loadUnsavedDrafts, writeDraft } from '../entryDrafts';
import { loadEditorSession } from '../loadEditorSession';
import { saveEntry } from '../saveEntry';

function openSession(platform, entryId?) {
  return loadEditorSession(platform, {
    entryId,
    defaultListName: 'Old list',
    language: 'en',
    coordinateSystem: 'wgs',
  });
}

async function capturePhoto({ fileSystem, clock }, position = { lat: null, lon: null }) {
  await fileSystem.writeBytes('/app/cache/capture.jpg', new Uint8Array(1));
  const metadata = { kind: 'photo', takenAt: clock.now().toISOString(), durationSec: null };
  return storeCapture(fileSystem, '/app/cache/capture.jpg', { ...metadata, ...position });
}

/** Saves an entry with one photo, and opens it again. */
async function prepareSavedEntry() {
  let timeMs = Date.parse('2027-01-15T09:00:00Z');
  const platform = {
    database: await createMigratedDatabase(),
    keyValueStore: createMemoryKeyValueStore(),
    fileSystem: createMemoryFileSystem(),
    clock: { now: () => new Date((timeMs += 1000)) },
  };
  const session = await openSession(platform);
  const form = { ...session.initialForm, capturedMedia: [await capturePhoto(platform)] };
  await saveEntry(platform, session, form, buildEntryContent({ title: 'Old' }));
  return { platform, session: await openSession(platform, session.entryId) };
}

/** The storage call at `failingIndex` rejects; with `isFatal`, so does every later one. */
function injectFault(platform, failingIndex, isFatal) {
  let callCount = 0;
  const wrapMethod =
    method =>
    (...parameters) => {
      const callIndex = callCount++;
      return callIndex === failingIndex || (isFatal && callIndex > failingIndex)
        ? Promise.reject(new Error('injected fault'))
        : method(...parameters);
    };
  const wrapService = service =>
    new Proxy(service, {
      get: (target, key) =>
        typeof target[key] === 'function' ? wrapMethod(target[key]) : target[key],
    });
  return {
    clock: platform.clock,
    database: wrapService(platform.database),
    keyValueStore: wrapService(platform.keyValueStore),
    fileSystem: wrapService(platform.fileSystem),
    getCallCount: () => callCount,
  };
}

async function getStateAfterRestart(platform, entryId) {
  const { database, fileSystem } = platform;
  await purgePendingFiles(platform);
  return {
    title: (await getEntry(database, entryId)).title,
    listNames: (await getLists(database)).map(list => list.name),
    mediaIds: (await getEntryMedia(database, entryId)).map(item => item.id),
    filePaths: [...fileSystem.files.keys()],
    drafts: await loadUnsavedDrafts(platform),
  };
}

test.each([
  ['one failing storage call', false],
  ['an app kill at any storage call', true],
])('%s leaves the state wholly old or wholly new', async (_name, isFatal) => {
  const outcomes = new Set();
  for (let failingIndex = 0, callCount = 1; failingIndex <= callCount; failingIndex += 1) {
    const { platform, session } = await prepareSavedEntry();
    const { entryId, savedEntry, savedMedia, initialForm } = session;
    const photo = await capturePhoto(platform);
    const form = {
      ...initialForm,
      list: { id: null, name: 'New list' },
      capturedMedia: [photo],
      removedMediaIds: [savedMedia[0].id],
    };
    await writeDraft(platform.keyValueStore, {
      entryId,
      baseUpdatedAt: savedEntry.updatedAt,
      form,
    });
    const expectedStates = {
      rejected: await getStateAfterRestart(platform, entryId),
      fulfilled: {
        title: 'New',
        listNames: ['New list', 'Old list'],
        mediaIds: [photo.id],
        filePaths: [`/app/documents/${photo.localPath}`],
        drafts: [],
      },
    };

    const faultyPlatform = injectFault(platform, failingIndex, isFatal);
    const [{ status }] = await Promise.allSettled([
      saveEntry(faultyPlatform, session, form, buildEntryContent({ title: 'New' })),
    ]);

    expect(await getStateAfterRestart(platform, entryId)).toEqual(expectedStates[status]);
    outcomes.add(status);
    callCount = faultyPlatform.getCallCount();
  }
  expect([...outcomes]).toEqual(['rejected', 'fulfilled']);
});

test('moving an entry moves only the media that has no position of its own', async () => {
  const { platform, session } = await prepareSavedEntry();
  const capturedMedia = [await capturePhoto(platform, { lat: 45.5, lon: 14.5 })];
  await saveEntry(
    platform,
    session,
    { ...session.initialForm, capturedMedia },
    buildEntryContent({ lat: 46, lon: 15 }),
  );

  expect(await getEntryMedia(platform.database, session.entryId)).toMatchObject([
    { lat: 46, lon: 15 },
    { lat: 45.5, lon: 14.5 },
  ]);
  expect((await getEntry(platform.database, session.entryId)).createdAt).toBe(
    session.savedEntry.createdAt,
  );
});

test('a draft can be saved after its entry and list were deleted', async () => {
  const { platform, session } = await prepareSavedEntry();
  const { entryId, savedEntry, initialForm: form } = session;
  await writeDraft(platform.keyValueStore, { entryId, baseUpdatedAt: savedEntry.updatedAt, form });
  await platform.database.executeBatch(
    ['media', 'entries', 'lists'].map(table => ({ sql: `DELETE FROM ${table}` })),
  );

  const resumedSession = await openSession(platform, entryId);
  await saveEntry(platform, resumedSession, resumedSession.initialForm, buildEntryContent());
  expect(await getStateAfterRestart(platform, entryId)).toMatchObject({
    listNames: ['Old list'],
    mediaIds: [],
    drafts: [],
  });
});
