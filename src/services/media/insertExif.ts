import { lightFormat } from 'date-fns/lightFormat';
import { strFromU8, strToU8 } from 'fflate';
import piexif from 'piexifjs';
import type { GeoPoint } from '../../types/geo';

const { ExifIFD, GPSHelper, GPSIFD, ImageIFD } = piexif;

function buildGpsTags({ lat, lon }: GeoPoint): Record<number, unknown> {
  return {
    [GPSIFD.GPSVersionID]: [2, 3, 0, 0],
    [GPSIFD.GPSLatitudeRef]: lat < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: GPSHelper.degToDmsRational(lat),
    [GPSIFD.GPSLongitudeRef]: lon < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: GPSHelper.degToDmsRational(lon),
  };
}

/** Replaces the EXIF data of a JPEG file. Of the camera's own tags only the orientation remains. */
export function insertExif(
  jpegBytes: Uint8Array,
  takenAt: Date,
  point: GeoPoint | null,
): Uint8Array {
  const jpeg = strFromU8(jpegBytes, true);
  const exif = piexif.dump({
    '0th': { [ImageIFD.Orientation]: piexif.load(jpeg)['0th']?.[ImageIFD.Orientation] ?? 1 },
    Exif: { [ExifIFD.DateTimeOriginal]: lightFormat(takenAt, 'yyyy:MM:dd HH:mm:ss') },
    GPS: point ? buildGpsTags(point) : {},
  });
  return strToU8(piexif.insert(exif, jpeg), true);
}
