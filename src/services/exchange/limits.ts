export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
export const MAX_ARCHIVE_FILE_COUNT = 1000;
export const MAX_ROW_COUNT = 50_000;
/** The header must be among this many leading non-empty rows of its sheet. */
export const MAX_HEADER_ROW_COUNT = 100;
export const MAX_SHEET_ROW_COUNT = MAX_ROW_COUNT + MAX_HEADER_ROW_COUNT;
export const MAX_COLUMN_COUNT = 256;
export const MAX_XML_DEPTH = 100;
export const MAX_XML_ELEMENT_COUNT = 2_000_000;
