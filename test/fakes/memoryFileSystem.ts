import type { Clock } from '../../src/platform/device';
import type { FileInfo, FileSystem } from '../../src/platform/storage';

export interface MemoryFile {
  bytes: Uint8Array<ArrayBuffer>;
  modifiedAtMs: number;
}

interface MemoryFileSystemOptions {
  rootDirectory?: string;
  /** Files by absolute path. Directories exist only as prefixes of these paths. */
  files?: Map<string, MemoryFile>;
  clock?: Clock;
  onChange?(path: string, file: MemoryFile | null): Promise<void>;
}

export function createMemoryFileSystem({
  rootDirectory = '/app',
  files = new Map(),
  clock = { now: () => new Date() },
  onChange,
}: MemoryFileSystemOptions = {}): FileSystem & { files: Map<string, MemoryFile> } {
  function getFile(path: string): MemoryFile {
    const file = files.get(path);
    if (!file) {
      throw new Error(`path must refer to an existing file, received ${path}`);
    }
    return file;
  }

  function getDescendantPaths(path: string): string[] {
    return [...files.keys()].filter(filePath => filePath.startsWith(`${path}/`));
  }

  function describePath(path: string): FileInfo {
    const file = files.get(path);
    return {
      path,
      name: path.slice(path.lastIndexOf('/') + 1),
      isDirectory: !file,
      sizeBytes: file?.bytes.length ?? 0,
      modifiedAtMs: file?.modifiedAtMs ?? 0,
    };
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    const file = { bytes: new Uint8Array(bytes), modifiedAtMs: clock.now().getTime() };
    files.set(path, file);
    await onChange?.(path, file);
  }

  async function deletePath(path: string): Promise<void> {
    const filePaths = files.has(path) ? [path] : getDescendantPaths(path);
    filePaths.forEach(filePath => files.delete(filePath));
    await Promise.all(filePaths.map(filePath => onChange?.(filePath, null)));
  }

  return {
    files,
    documentsDirectory: `${rootDirectory}/documents`,
    offlineDirectory: `${rootDirectory}/offline`,
    cacheDirectory: `${rootDirectory}/cache`,
    writeBytes,
    deletePath,
    readBytes: async (path, range) =>
      getFile(path).bytes.slice(range?.offset, range && range.offset + range.length),
    async appendBytes(path, bytes) {
      const previousBytes = files.get(path)?.bytes ?? new Uint8Array();
      const joinedBytes = new Uint8Array(previousBytes.length + bytes.length);
      joinedBytes.set(previousBytes);
      joinedBytes.set(bytes, previousBytes.length);
      await writeBytes(path, joinedBytes);
    },
    copyFile: async (sourcePath, targetPath) => writeBytes(targetPath, getFile(sourcePath).bytes),
    async moveFile(sourcePath, targetPath) {
      await writeBytes(targetPath, getFile(sourcePath).bytes);
      await deletePath(sourcePath);
    },
    getFileInfo: async path =>
      files.has(path) || getDescendantPaths(path).length > 0 ? describePath(path) : null,
    async listDirectory(path) {
      const childNames = getDescendantPaths(path).map(
        filePath => filePath.slice(path.length + 1).split('/')[0],
      );
      return [...new Set(childNames)].map(name => describePath(`${path}/${name}`));
    },
    getFreeBytes: async () => 8e9,
    getFileUri: async path => `file://${path}`,
  };
}
