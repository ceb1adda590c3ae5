import { lightFormat } from 'date-fns/lightFormat';
import { strFromU8, strToU8 } from 'fflate';
import piexif from 'piexifjs';
import type { GeoPoint } from '../../types/geo';

const { ExifIFD, GPSHelper, GPSIFD, ImageIFD } = piexif;

/** Metadata precedes the image data. Converting a whole photo to text takes 0.4 s on Hermes. */
const MAX_HEADER_BYTES = 512 * 1024;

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
  const header = strFromU8(jpegBytes.subarray(0, MAX_HEADER_BYTES), true);
  const remainingBytes = jpegBytes.subarray(MAX_HEADER_BYTES);
  const exif = piexif.dump({
    '0th': { [ImageIFD.Orientation]: piexif.load(header)['0th']?.[ImageIFD.Orientation] ?? 1 },
    Exif: { [ExifIFD.DateTimeOriginal]: lightFormat(takenAt, 'yyyy:MM:dd HH:mm:ss') },
    GPS: point ? buildGpsTags(point) : {},
  });
  const headerBytes = strToU8(piexif.insert(exif, header), true);
  const taggedBytes = new Uint8Array(headerBytes.length + remainingBytes.length);
  taggedBytes.set(headerBytes);
  taggedBytes.set(remainingBytes, headerBytes.length);
  return taggedBytes;
}
