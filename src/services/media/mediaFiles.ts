import { v4 as generateUuid } from 'uuid';
import type { FileSystem } from '../../platform/storage';
import type { Media } from '../../types/entry';

/** A photo or video, whether or not its entry is saved. */
export type MediaItem = Omit<Media, 'entryId'>;

export const MAX_VIDEO_DURATION_SEC = 60;

export function getMediaPath(fileSystem: FileSystem, { localPath }: MediaItem): string {
  return `${fileSystem.documentsDirectory}/${localPath}`;
}

export function getFileExtension(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1).toLowerCase();
}

/** Moves the camera's temporary file into the documents directory. */
export async function storeCapture(
  fileSystem: FileSystem,
  temporaryPath: string,
  metadata: Omit<MediaItem, 'id' | 'localPath'>,
): Promise<MediaItem> {
  const id = generateUuid();
  const extension = metadata.kind === 'photo' ? 'jpg' : getFileExtension(temporaryPath);
  const item = { ...metadata, id, localPath: `media/${id}.${extension}` };
  await fileSystem.moveFile(temporaryPath, getMediaPath(fileSystem, item));
  return item;
}

/** For files without a media row. Never rejects: a remaining file only occupies space. */
export async function deleteCaptures(
  fileSystem: FileSystem,
  items: readonly MediaItem[],
): Promise<void> {
  await Promise.allSettled(
    items.map(item => fileSystem.deletePath(getMediaPath(fileSystem, item))),
  );
}
