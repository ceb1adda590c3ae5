import piexif from 'piexifjs';
import { createMemoryFileSystem } from '../../../../test/fakes/memoryFileSystem';
import { JPEG_BYTES } from '../../../../test/fixtures/jpegBytes';
import { createSharedCopy } from '../createSharedCopy';

const { ExifIFD, GPSIFD, ImageIFD } = piexif;

async function shareFile(kind, localPath, bytes, point) {
  const fileSystem = createMemoryFileSystem();
  await fileSystem.writeBytes(`${fileSystem.documentsDirectory}/${localPath}`, bytes);
  const takenAt = new Date('2027-01-07T07:24:05').toISOString();
  const file = await createSharedCopy(fileSystem, { kind, localPath, takenAt }, point);
  return { ...file, text: Buffer.from(await fileSystem.readBytes(file.path)).toString('latin1') };
}

test('the copy of a photo keeps its orientation and gains the time and position', async () => {
  const cameraExif = piexif.dump({ '0th': { [ImageIFD.Orientation]: 6 } });
  const imageData = 'abcdefg'.repeat(100_000);
  const jpeg = piexif.insert(cameraExif, Buffer.from(JPEG_BYTES).toString('latin1') + imageData);
  const { path, text } = await shareFile('photo', 'media/a.jpg', Buffer.from(jpeg, 'latin1'), {
    lat: 46.5,
    lon: -14.25,
  });

  expect(path).toMatch(/^\/app\/cache\/.*\/Zalaz-2027-01-07-072405\.jpg$/);
  expect(piexif.remove(text)).toBe(piexif.remove(jpeg));
  expect(piexif.load(text)).toMatchObject({
    '0th': { [ImageIFD.Orientation]: 6 },
    Exif: { [ExifIFD.DateTimeOriginal]: '2027:01:07 07:24:05' },
    GPS: {
      [GPSIFD.GPSLatitudeRef]: 'N',
      [GPSIFD.GPSLongitudeRef]: 'W',
      [GPSIFD.GPSLongitude]: [
        [14, 1],
        [15, 1],
        [0, 100],
      ],
    },
  });
});

test('a photo with unreadable metadata is shared unchanged', async () => {
  const { text } = await shareFile('photo', 'media/a.jpg', Buffer.from('photo'), null);
  expect(text).toBe('photo');
});

test.each([
  ['media/a.mov', 'video/quicktime'],
  ['media/a.mp4', 'video/mp4'],
])('%s is shared unchanged as %s', async (localPath, mimeType) => {
  expect(await shareFile('video', localPath, Buffer.from('video'), null)).toMatchObject({
    mimeType,
    text: 'video',
  });
});
