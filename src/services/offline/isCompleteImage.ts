/** JPEG and PNG. A WMS cache may send a blank PNG whatever format was requested. */
const IMAGE_MARKERS = [
  { startMarker: '\xff\xd8\xff', endMarker: '\xff\xd9' },
  { startMarker: '\x89PNG', endMarker: 'IEND\xaeB`\x82' },
];

/** Allows for the padding that some encoders append after the end marker. */
const INSPECTED_BYTE_COUNT = 32;

/** False for a truncated image, and for a WMS exception or a login page sent with status 200. */
export function isCompleteImage(bytes: Uint8Array): boolean {
  const header = String.fromCharCode(...bytes.subarray(0, INSPECTED_BYTE_COUNT));
  const trailer = String.fromCharCode(...bytes.subarray(-INSPECTED_BYTE_COUNT));
  return IMAGE_MARKERS.some(
    ({ startMarker, endMarker }) => header.startsWith(startMarker) && trailer.includes(endMarker),
  );
}
