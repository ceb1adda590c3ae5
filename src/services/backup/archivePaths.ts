export const MANIFEST_PATH = 'zalaz-backup.json';
export const SETTINGS_PATH = 'settings.json';

/** Parents precede the tables that refer to them. */
export const TABLE_NAMES = ['lists', 'entries', 'media'] as const;
export type TableName = (typeof TABLE_NAMES)[number];

export function getPagePath(tableName: TableName, pageNumber: number): string {
  return `rows/${tableName}-${pageNumber}.json`;
}

/** A backup that was unpacked and compressed again has its files inside a directory. */
export function isManifestPath(path: string): boolean {
  return `/${path}`.endsWith(`/${MANIFEST_PATH}`);
}

export function isOutsideArchive(path: string): boolean {
  return /^([/\\]|[a-z]:)/i.test(path) || path.split(/[/\\]/).includes('..');
}

/** A media file has the same path in the archive and in the documents directory. */
export function isMediaPath(path: string): boolean {
  return /^media\/[\w-]{1,200}\.\w{1,10}$/.test(path);
}
