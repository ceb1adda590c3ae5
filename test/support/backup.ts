import { createHash } from 'node:crypto';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { createBackup } from '../../src/services/backup/createBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { createMemoryFileSystem } from '../fakes/memoryFileSystem';
import { createMemoryKeyValueStore } from '../fakes/memoryKeyValueStore';
import { createPickedDocument } from './exchange';
import { seedList } from './factories';
import { seedMedia } from './seedMedia';
import { createMigratedDatabase } from './testDatabase';

export const STORED_VALUES = {
  settings: { onboardingStep: 'disclaimer', language: 'sl', coordinateFormat: 'gk' },
  notificationPref: { enabled: true, speciesIds: ['roe-deer'], lastSentDate: null },
  mapLayers: { showsBoundaries: false, tileLayerIds: [], hiddenListIds: [] },
};

export const ENTRY_CONTENTS = [
  {
    type: 'harvest',
    title: 'Srnjak ob žagi 🦌',
    description: 'Čez "Šiško"\n=1+1',
    speciesId: 'roe-deer',
    sex: 'male',
    ageClass: 'adult',
    animalCount: 1,
    weightKg: 18.5,
    tagNumber: '00417',
    accuracyMeters: 6.5,
  },
  {
    type: 'plannedActivity',
    title: 'Skupni lov',
    endsAt: '2027-01-07T12:00:00.000Z',
    groupCode: 'GABER27',
  },
  { type: 'damage', title: 'Ritje', cropName: 'Koruza', areaSquareMeters: 250 },
  { type: 'facility', title: 'Preža 1', facilityKind: 'hide' },
  { type: 'event', title: 'Povoz', eventKind: 'roadkill', lat: -41.3, lon: 174.8 },
] as const;

export async function createEmptyStorage() {
  return {
    database: await createMigratedDatabase(),
    fileSystem: createMemoryFileSystem(),
    keyValueStore: createMemoryKeyValueStore(),
    clock: { now: () => new Date('2027-01-15T09:00:00Z') },
  };
}

/** Every kind of row and setting. The first entry has a photo and a video. */
export async function createSeededStorage() {
  const storage = await createEmptyStorage();
  const { list, entries } = await seedList(storage.database, 'Lovišče', ENTRY_CONTENTS);
  await seedList(storage.database, 'Prazen seznam');
  for (const [key, value] of Object.entries(STORED_VALUES)) {
    await storage.keyValueStore.setItem(key, JSON.stringify(value));
  }
  return {
    ...storage,
    list,
    entries,
    ...(await seedMedia(storage, entries[0], ['photo', 'video'])),
  };
}

export async function createArchive(storage): Promise<Uint8Array> {
  const { path } = await createBackup(storage, () => {});
  const bytes = await storage.fileSystem.readBytes(path);
  await storage.fileSystem.deletePath(path);
  return bytes;
}

export function restoreArchive(
  storage,
  bytes: Uint8Array,
  reportProgress = (_fraction: number) => {},
) {
  return restoreBackup(
    storage,
    createPickedDocument(storage.fileSystem, 'backup.zip', bytes),
    reportProgress,
  );
}

/** Repacks with another ZIP writer. A function edits a JSON file's value, and null removes a file. */
export function editArchive(bytes: Uint8Array, changes: object) {
  const files = unzipSync(bytes);
  for (const [path, change] of Object.entries(changes)) {
    files[path] =
      typeof change === 'function'
        ? strToU8(JSON.stringify(change(JSON.parse(strFromU8(files[path])))))
        : change;
  }
  return zipSync(Object.fromEntries(Object.entries(files).filter(([, content]) => content)));
}

/** The rows, the hashes of the stored files and the settings. */
export async function readUserData({ database, fileSystem, keyValueStore }) {
  const readRows = table => database.executeQuery(`SELECT * FROM ${table} ORDER BY 1`);
  return {
    lists: await readRows('lists'),
    entries: await readRows('entries'),
    media: await readRows('media'),
    pendingFileDeletions: await readRows('pendingFileDeletions'),
    fileHashes: Object.fromEntries(
      [...fileSystem.files]
        .filter(([path]) => path.startsWith(fileSystem.documentsDirectory))
        .map(([path, { bytes }]) => [path, createHash('sha256').update(bytes).digest('hex')]),
    ),
    storedValues: await Promise.all(
      Object.keys(STORED_VALUES).map(async key => JSON.parse(await keyValueStore.getItem(key))),
    ),
  };
}
