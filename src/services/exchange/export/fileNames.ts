const DEFAULT_NAME = 'Zalaz';
/** Everything but digits, the letters of European scripts and harmless punctuation. */
const UNSAFE_CHARACTERS = /[^\w\u00c0-\u052f().,+–-]+/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const MAX_FILE_STEM_LENGTH = 80;
const MAX_SHEET_NAME_LENGTH = 31;

function sanitizeName(name: string, maxLength: number): string {
  const safeName = name.normalize('NFC').replace(UNSAFE_CHARACTERS, ' ').slice(0, maxLength);
  return safeName.replace(/^[. ]+|[. ]+$/g, '') || DEFAULT_NAME;
}

/** A file name that is valid on Android, iOS and Windows, and inside a file URL. */
export function buildFileName(name: string, extension: string): string {
  const stem = sanitizeName(name, MAX_FILE_STEM_LENGTH);
  return `${WINDOWS_DEVICE_NAME.test(stem) ? `${DEFAULT_NAME} ${stem}` : stem}.${extension}`;
}

/** Excel compares sheet names without regard to case, and reserves "History". */
export function buildSheetName(name: string, existingNames: readonly string[]): string {
  const sheetName = sanitizeName(name, MAX_SHEET_NAME_LENGTH - 2);
  const isTaken = [...existingNames, 'History'].some(
    existingName => existingName.toLowerCase() === sheetName.toLowerCase(),
  );
  return isTaken ? `${sheetName} 2` : sheetName;
}
