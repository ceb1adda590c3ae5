export type SqlValue = string | number | null;

export interface SqlStatement {
  sql: string;
  parameters?: readonly SqlValue[];
}

/**
 * SQL must be valid for SQLite 3.9 (Android API 24) and bind at most 999 parameters. Android binds
 * query parameters as strings, so a query compares them only with typed columns.
 */
export interface Database {
  executeQuery<Row>(sql: string, parameters?: readonly (string | number)[]): Promise<Row[]>;
  /** Runs all statements in one transaction: either all of them take effect or none. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface FileInfo {
  path: string;
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
  modifiedAtMs: number;
}

/** Paths are absolute and have no URI scheme. Every write creates missing parent directories. */
export interface FileSystem {
  /** User data. Persistent, and included in the OS backup. */
  readonly documentsDirectory: string;
  /** Downloaded data. Persistent, and excluded from the OS backup. */
  readonly offlineDirectory: string;
  /** Temporary files. The OS may empty it at any time. */
  readonly cacheDirectory: string;
  /** With `range`, returns fewer than `length` bytes when the file ends first. */
  readBytes(path: string, range?: { offset: number; length: number }): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces an existing file at `targetPath`. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Replaces an existing file at `targetPath`. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Deletes a file, or a directory recursively. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Resolves to null for a missing path. */
  getFileInfo(path: string): Promise<FileInfo | null>;
  /** Lists direct children; resolves to an empty array for a missing directory. */
  listDirectory(path: string): Promise<FileInfo[]>;
  getFreeBytes(): Promise<number>;
  /** A URI that `Image` and the video player can load. */
  getFileUri(path: string): Promise<string>;
}
