import { insertExif } from '../../../src/services/media/insertExif';

export default function runMedia(jpegBytes: number[]) {
  const point = { lat: 46.5, lon: 14.25 };
  return Array.from(insertExif(Uint8Array.from(jpegBytes), new Date(2027, 0, 7, 7, 24), point));
}
