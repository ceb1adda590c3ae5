import { lightFormat } from 'date-fns/lightFormat';
import { v4 as generateUuid } from 'uuid';
import type { SharedFile } from '../../platform/exchange';
import type { FileSystem } from '../../platform/storage';
import type { GeoPoint } from '../../types/geo';
import { getFileExtension, getMediaPath, type MediaItem } from './mediaFiles';

/** piexifjs rejects some cameras' EXIF data. Such a photo is shared as captured, without GPS tags. */
async function tagPhoto(
  jpegBytes: Uint8Array,
  takenAt: Date,
  point: GeoPoint | null,
): Promise<Uint8Array> {
  const { insertExif } = await import('./insertExif');
  try {
    return insertExif(jpegBytes, takenAt, point);
  } catch {
    return jpegBytes;
  }
}

/** Copies the file into the cache under a readable name, and deletes the previous copy. */
export async function createSharedCopy(
  fileSystem: FileSystem,
  item: MediaItem,
  point: GeoPoint | null,
): Promise<SharedFile> {
  const sourcePath = getMediaPath(fileSystem, item);
  const takenAt = new Date(item.takenAt);
  const extension = getFileExtension(item.localPath);
  const fileName = `Zalaz-${lightFormat(takenAt, 'yyyy-MM-dd-HHmmss')}.${extension}`;
  const sharedDirectory = `${fileSystem.cacheDirectory}/shared-media`;
  // A unique path, so that an app that received a copy without GPS tags cannot read a later one.
  const path = `${sharedDirectory}/${generateUuid()}/${fileName}`;
  await fileSystem.deletePath(sharedDirectory);
  if (item.kind === 'video') {
    await fileSystem.copyFile(sourcePath, path);
    return { path, mimeType: `video/${extension === 'mov' ? 'quicktime' : extension}` };
  }
  const jpegBytes = await fileSystem.readBytes(sourcePath);
  await fileSystem.writeBytes(path, await tagPhoto(jpegBytes, takenAt, point));
  return { path, mimeType: 'image/jpeg' };
}
