import type { TFunction } from 'i18next';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { EntryContent, Media } from '../../types/entry';
import { COORDINATE_FORMATS, type GeoPoint } from '../../types/geo';
import type { Formatters } from '../common/formatters';
import { formatCoordinates } from '../coordinates/formatCoordinates';
import { createSharedCopy } from './createSharedCopy';
import type { MediaItem } from './mediaFiles';

type OptionalPoint = Pick<Media, 'lat' | 'lon'>;

/** What sharing needs of a saved entry, or of a draft that may have no position yet. */
export type ShareableEntry = Pick<EntryContent, 'title' | 'speciesId' | 'occurredAt'> &
  OptionalPoint;

interface ShareOptions {
  entry: ShareableEntry;
  /** Sent as a file; its time and position replace those of `entry`. */
  mediaItem?: MediaItem;
  includesLocation: boolean;
  t: TFunction;
  formatters: Formatters;
}

function getPoint({ lat, lon }: OptionalPoint): GeoPoint | null {
  return lat === null || lon === null ? null : { lat, lon };
}

function buildLocationLines(point: GeoPoint, t: TFunction): string[] {
  return COORDINATE_FORMATS.flatMap(format => {
    const text = formatCoordinates(point, format);
    return text === null ? [] : `${t(`location.formats.${format}`)}: ${text}`;
  });
}

/** The facts go into the message text, because messengers remove a file's metadata. */
export async function shareEntry(
  { fileSystem, shareSheet }: Pick<PlatformServices, 'fileSystem' | 'shareSheet'>,
  { entry, mediaItem, includesLocation, t, formatters }: ShareOptions,
): Promise<void> {
  const point = includesLocation ? (getPoint(mediaItem ?? entry) ?? getPoint(entry)) : null;
  await shareSheet.share({
    title: entry.title,
    message: [
      entry.title,
      formatters.formatDateTime(mediaItem?.takenAt ?? entry.occurredAt),
      ...(point ? buildLocationLines(point, t) : []),
    ].join('\n'),
    files: mediaItem && [await createSharedCopy(fileSystem, mediaItem, point)],
  });
}
