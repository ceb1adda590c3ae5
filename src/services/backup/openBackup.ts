import type { ZodType } from 'zod';
import type { FileSystem } from '../../platform/storage';
import { convertToByteString, decodeUtf8 } from '../exchange/import/decodeUtf8';
import { isManifestPath, isOutsideArchive, MANIFEST_PATH } from './archivePaths';
import { assertIntact, BackupRefusal, runDecoder } from './backupRefusal';
import {
  BACKUP_FORMAT_VERSION,
  manifestSchema,
  versionSchema,
  type Manifest,
} from './backupSchemas';
import type { ConsumeChunk } from './zip/fileChunks';
import { readZipDirectory, type ZipFile } from './zip/readZipDirectory';
import { readZipFile } from './zip/readZipFile';

/** Above a page of the longest valid entries with every character escaped. */
const MAX_JSON_BYTES = 8 * 1024 * 1024;

/** Paths are relative to the manifest. A missing or invalid file is a `BackupRefusal`. */
export interface BackupArchive {
  manifest: Manifest;
  paths: string[];
  getSizeBytes(path: string): number;
  readFile(path: string, consumeChunk: ConsumeChunk): Promise<void>;
  readJson<Value>(path: string, schema: ZodType<Value>): Promise<Value>;
}

function indexFiles(files: readonly ZipFile[]): Map<string, ZipFile> {
  const unsafeFile = files.find(({ path }) => isOutsideArchive(path));
  if (unsafeFile) {
    throw new BackupRefusal('unsafePath', `received path ${unsafeFile.path}`);
  }
  const manifestFiles = files.filter(({ path }) => isManifestPath(path));
  if (manifestFiles.length !== 1) {
    throw new BackupRefusal('notBackup', `expected 1 manifest, found ${manifestFiles.length}`);
  }
  const rootPrefix = manifestFiles[0].path.slice(0, -MANIFEST_PATH.length);
  return new Map(
    files
      .filter(({ path }) => path.startsWith(rootPrefix))
      .map(file => [file.path.slice(rootPrefix.length), file]),
  );
}

/** Verifies the archive's structure, paths and format version. */
export async function openBackup(
  fileSystem: FileSystem,
  archivePath: string,
): Promise<BackupArchive> {
  const filesByPath = indexFiles(await readZipDirectory(fileSystem, archivePath));

  function getFile(path: string): ZipFile {
    const file = filesByPath.get(path);
    assertIntact(file, `the archive must contain ${path}`);
    return file;
  }

  function readFile(path: string, consumeChunk: ConsumeChunk): Promise<void> {
    return readZipFile(fileSystem, archivePath, getFile(path), consumeChunk);
  }

  async function readJson<Value>(path: string, schema: ZodType<Value>): Promise<Value> {
    assertIntact(
      getFile(path).sizeBytes <= MAX_JSON_BYTES,
      `${path} must have at most ${MAX_JSON_BYTES} bytes`,
    );
    let byteString = '';
    await readFile(path, chunk => {
      byteString += convertToByteString(chunk);
    });
    return runDecoder(() => schema.parse(JSON.parse(decodeUtf8(byteString))));
  }

  const { version } = await readJson(MANIFEST_PATH, versionSchema);
  if (version > BACKUP_FORMAT_VERSION) {
    throw new BackupRefusal(
      'newerVersion',
      `version must be at most ${BACKUP_FORMAT_VERSION}, received ${version}`,
    );
  }
  return {
    manifest: await readJson(MANIFEST_PATH, manifestSchema),
    paths: [...filesByPath.keys()],
    getSizeBytes: path => getFile(path).sizeBytes,
    readFile,
    readJson,
  };
}
