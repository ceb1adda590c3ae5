/**
 * The statements at index N upgrade the schema from version N to N + 1. A released migration never
 * changes. Foreign keys are off by default on Android, so triggers keep references intact.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE lists (
      id TEXT PRIMARY KEY NOT NULL,
      name TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL
    )`,
    `CREATE TABLE entries (
      id TEXT PRIMARY KEY NOT NULL,
      listId TEXT NOT NULL,
      type TEXT NOT NULL,
      title TEXT NOT NULL,
      speciesId TEXT,
      lat REAL NOT NULL,
      lon REAL NOT NULL,
      gkE REAL,
      gkN REAL,
      occurredAt TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      updatedAt TEXT NOT NULL,
      sex TEXT,
      ageClass TEXT,
      animalCount INTEGER,
      weightKg REAL,
      tagNumber TEXT,
      facilityKind TEXT,
      eventKind TEXT,
      cropName TEXT,
      areaSquareMeters REAL,
      accuracyMeters REAL,
      endsAt TEXT,
      groupCode TEXT,
      searchText TEXT NOT NULL,
      description TEXT NOT NULL
    )`,
    'CREATE INDEX entriesByList ON entries (listId, occurredAt, id)',
    // The columns after id let the year summary read these indexes without the table.
    `CREATE INDEX entriesByType ON entries (
      type, occurredAt, id, eventKind, animalCount, speciesId, sex, ageClass, weightKg
    )`,
    `CREATE INDEX entriesByListAndType ON entries (
      listId, type, occurredAt, id, eventKind, animalCount, speciesId, sex, ageClass, weightKg
    )`,
    'CREATE INDEX entriesByDate ON entries (occurredAt, id)',
    'CREATE INDEX entriesByPosition ON entries (lat, lon, listId)',
    `CREATE TRIGGER requireEntryList BEFORE INSERT ON entries
      WHEN NOT EXISTS (SELECT 1 FROM lists WHERE id = NEW.listId)
      BEGIN SELECT RAISE(ABORT, 'entries.listId must refer to an existing list'); END`,
    `CREATE TABLE media (
      id TEXT PRIMARY KEY NOT NULL,
      entryId TEXT NOT NULL,
      kind TEXT NOT NULL,
      localPath TEXT NOT NULL,
      lat REAL,
      lon REAL,
      takenAt TEXT NOT NULL,
      durationSec REAL
    )`,
    'CREATE INDEX mediaByEntry ON media (entryId, takenAt)',
    'CREATE INDEX mediaByPath ON media (localPath)',
    'CREATE TABLE pendingFileDeletions (localPath TEXT PRIMARY KEY NOT NULL)',
  ],
];
