import { Platform } from 'react-native';
import RNFS, { type ReadDirItem, type StatResult } from 'react-native-fs';
import type { FileInfo, FileSystem } from '../storage';
import { appendFileBytes, readFileBytes, writeFileBytes } from './fileContents';
import { convertPathToUri, getFileName, getParentDirectory } from './filePaths';

function buildFileInfo(item: ReadDirItem | StatResult): FileInfo {
  return {
    path: item.path,
    // iOS stores "č" as "c" and a combining caron.
    name: getFileName(item.path).normalize('NFC'),
    isDirectory: item.isDirectory(),
    sizeBytes: item.isDirectory() ? 0 : item.size,
    modifiedAtMs: Number(item.mtime ?? 0),
  };
}

async function deletePath(path: string): Promise<void> {
  try {
    await RNFS.unlink(path);
  } catch (error) {
    await rethrowIfPathExists(path, error);
  }
}

/** A missing path has no common error code, and checking first would race with a deletion. */
async function rethrowIfPathExists(path: string, error: unknown): Promise<null> {
  if (await RNFS.exists(path)) {
    throw error;
  }
  return null;
}

export function createNativeFileSystem(): FileSystem {
  // The backup rules in android/app/src/main/res/xml name these directories.
  const storageDirectory =
    Platform.OS === 'ios' ? RNFS.LibraryDirectoryPath : RNFS.DocumentDirectoryPath;
  const offlineDirectory = `${storageDirectory}/offline`;

  function createParentDirectory(path: string): Promise<void> {
    return RNFS.mkdir(
      getParentDirectory(path),
      path.startsWith(`${offlineDirectory}/`) ? { NSURLIsExcludedFromBackupKey: true } : {},
    );
  }

  async function transferFile(
    operation: 'moveFile' | 'copyFile',
    sourcePath: string,
    targetPath: string,
  ): Promise<void> {
    // iOS does not overwrite. A missing source must fail before the target is deleted.
    await RNFS.stat(sourcePath);
    if (sourcePath !== targetPath) {
      await createParentDirectory(targetPath);
      await deletePath(targetPath);
      await RNFS[operation](sourcePath, targetPath);
    }
  }

  return {
    documentsDirectory: `${storageDirectory}/documents`,
    offlineDirectory,
    // A subdirectory, because iOS keeps files in the root that the app may not delete.
    cacheDirectory: `${RNFS.CachesDirectoryPath}/temporary`,
    readBytes: readFileBytes,
    async writeBytes(path, bytes) {
      await createParentDirectory(path);
      await writeFileBytes(path, bytes);
    },
    async appendBytes(path, bytes) {
      await createParentDirectory(path);
      await appendFileBytes(path, bytes);
    },
    moveFile: (sourcePath, targetPath) => transferFile('moveFile', sourcePath, targetPath),
    copyFile: (sourcePath, targetPath) => transferFile('copyFile', sourcePath, targetPath),
    deletePath,
    getFileInfo: path =>
      RNFS.stat(path).then(buildFileInfo, error => rethrowIfPathExists(path, error)),
    async listDirectory(path) {
      const items = await RNFS.readDir(path).catch(error => rethrowIfPathExists(path, error));
      return items?.map(buildFileInfo) ?? [];
    },
    getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
    getFileUri: async path => convertPathToUri(path),
  };
}
