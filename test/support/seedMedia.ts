import { buildMediaUpserts } from '../../src/services/media/mediaRepository';

/** Attaches one stored file to the entry for each item of `kinds`. */
export async function seedMedia({ database, fileSystem }, entry, kinds = ['photo']) {
  const media = kinds.map((kind, index) => ({
    id: `${entry.id}-${index}`,
    entryId: entry.id,
    kind,
    localPath: `media/${entry.id}-${index}.${kind === 'photo' ? 'jpg' : 'mp4'}`,
    lat: entry.lat,
    lon: entry.lon,
    takenAt: entry.occurredAt,
    durationSec: kind === 'video' ? 12 : null,
  }));
  await database.executeBatch(buildMediaUpserts(media));
  const filePaths = media.map(({ localPath }) => `${fileSystem.documentsDirectory}/${localPath}`);
  await Promise.all(filePaths.map(path => fileSystem.writeBytes(path, new Uint8Array([1, 2, 3]))));
  return { media, filePaths };
}
