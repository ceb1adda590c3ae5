import { lightFormat } from 'date-fns/lightFormat';
import { v4 as generateUuid } from 'uuid';
import type { SharedFile } from '../../platform/exchange';
import type { FileSystem } from '../../platform/storage';
import type { GeoPoint } from '../../types/geo';
import { getFileExtension, getMediaPath, type MediaItem } from './mediaFiles';

/** Copies the file into the cache under a readable name. The stored file never changes. */
export async function createSharedCopy(
  fileSystem: FileSystem,
  item: MediaItem,
  point: GeoPoint | null,
): Promise<SharedFile> {
  const sourcePath = getMediaPath(fileSystem, item);
  const takenAt = new Date(item.takenAt);
  const extension = getFileExtension(item.localPath);
  const fileName = `Zalaz-${lightFormat(takenAt, 'yyyy-MM-dd-HHmmss')}.${extension}`;
  // A unique directory, because the recipient of an earlier copy may not have read it yet.
  const path = `${fileSystem.cacheDirectory}/shared-media/${generateUuid()}/${fileName}`;
  if (item.kind === 'video') {
    await fileSystem.copyFile(sourcePath, path);
    return { path, mimeType: `video/${extension === 'mov' ? 'quicktime' : extension}` };
  }
  const { insertExif } = await import('./insertExif');
  const jpegBytes = await fileSystem.readBytes(sourcePath);
  await fileSystem.writeBytes(path, insertExif(jpegBytes, takenAt, point));
  return { path, mimeType: 'image/jpeg' };
}
