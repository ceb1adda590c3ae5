import piexif from 'piexifjs';
import { runOnHermes } from '../../scripts/hermes/runOnHermes';
import { JPEG_BYTES } from '../fixtures/jpegBytes';

test('a shared photo gets its time and position as EXIF tags', async () => {
  const bytes = await runOnHermes<number[]>(require.resolve('./programs/runMedia'), [
    ...JPEG_BYTES,
  ]);
  const { Exif: exifTags, GPS: gpsTags } = piexif.load(Buffer.from(bytes).toString('latin1'));
  expect(exifTags[piexif.ExifIFD.DateTimeOriginal]).toBe('2027:01:07 07:24:00');
  expect(piexif.GPSHelper.dmsRationalToDeg(gpsTags[piexif.GPSIFD.GPSLatitude], 'N')).toBe(46.5);
});
