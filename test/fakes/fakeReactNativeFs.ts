import { randomUUID } from 'node:crypto';
import { existsSync, promises as fs } from 'node:fs';
import { tmpdir } from 'node:os';
import type RNFS from 'react-native-fs';

async function getItem(path: string) {
  const stats = await fs.stat(path);
  return { path, size: stats.size, mtime: stats.mtime, isDirectory: () => stats.isDirectory() };
}

/** react-native-fs on a temporary directory, with the stricter behaviour of the two platforms. */
export function createFakeReactNativeFs(): Partial<Record<keyof typeof RNFS, unknown>> {
  const rootDirectory = `${tmpdir()}/zalaz-files-${randomUUID()}`;
  const copyFile = (sourcePath: string, targetPath: string) =>
    fs.copyFile(sourcePath, targetPath, fs.constants.COPYFILE_EXCL);
  return {
    TemporaryDirectoryPath: rootDirectory,
    DocumentDirectoryPath: `${rootDirectory}/files`,
    LibraryDirectoryPath: `${rootDirectory}/Library`,
    CachesDirectoryPath: `${rootDirectory}/Caches`,
    stat: getItem,
    exists: async (path: string) => existsSync(path),
    mkdir: jest.fn((path: string) => fs.mkdir(path, { recursive: true })),
    unlink: jest.fn((path: string) => fs.rm(path, { recursive: true })),
    readDir: async (path: string) =>
      Promise.all((await fs.readdir(path)).map(name => getItem(`${path}/${name}`))),
    read: jest.fn(async (path: string, length: number, position: number) => {
      const bytes = await fs.readFile(path);
      if (position >= bytes.length) {
        throw new Error(`position must be below ${bytes.length}, received ${position}`);
      }
      return bytes
        .subarray(position, length > 0 ? position + length : undefined)
        .toString('base64');
    }),
    writeFile: fs.writeFile,
    appendFile: fs.appendFile,
    copyFile,
    moveFile: (sourcePath: string, targetPath: string) =>
      copyFile(sourcePath, targetPath).then(() => fs.rm(sourcePath)),
    getFSInfo: async () => ({ freeSpace: 3e9, totalSpace: 64e9 }),
  };
}
