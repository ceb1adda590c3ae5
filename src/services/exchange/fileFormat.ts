import { DETAIL_COLUMNS } from '../entries/entryRows';

export const JSON_FORMAT_VERSION = 1;

/** The optional details that files carry. `groupCode` is never exported or imported. */
export const EXCHANGED_DETAILS = DETAIL_COLUMNS.filter(column => column !== 'groupCode');
