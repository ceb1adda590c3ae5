import type { Database, SqlStatement } from '../../platform/storage';
import type { Media } from '../../types/entry';
import { buildUpsertStatements } from '../storage/sqlStatements';

const MEDIA_COLUMNS = [
  'id',
  'entryId',
  'kind',
  'localPath',
  'lat',
  'lon',
  'takenAt',
  'durationSec',
] as const satisfies readonly (keyof Media)[];

/** Oldest first. */
export function getEntryMedia(database: Database, entryId: string): Promise<Media[]> {
  return database.executeQuery<Media>(
    `SELECT ${MEDIA_COLUMNS.join(',')} FROM media WHERE entryId = ? ORDER BY takenAt, id`,
    [entryId],
  );
}

export function buildMediaUpserts(media: readonly Media[]): SqlStatement[] {
  return buildUpsertStatements('media', MEDIA_COLUMNS, media);
}
