import { decodeXML } from 'entities';
import { convertToByteString, decodeUtf8 } from '../import/decodeUtf8';
import { ImportRefusal } from '../import/importErrors';
import type { Archive } from '../import/openArchive';
import { MAX_XML_ELEMENT_COUNT } from '../limits';

// Every pattern stops at the next "<", so that malformed markup cannot cause quadratic scanning.
const TEXT_RUN = /<t(?:\s[^<>]*)?>([^<]*)<\/t>(?!\s*<\/rPh>)/g;
/** Excel's own limit, far above that of any entry field. */
const MAX_CELL_LENGTH = 32_767;
const ENCODED_CHARACTER = /[&_\r\x80-\xff]/;

/** Returns the markup as a byte string, without the namespace prefix that some writers add. */
export function readMarkup(archive: Archive, path: string): string {
  const markup = convertToByteString(archive.readFile(path));
  const prefix = /<(\w+:)?\w/.exec(markup)?.[1];
  return prefix ? markup.replace(new RegExp(`(</?)${prefix}`, 'g'), '$1') : markup;
}

/** The markup after each start of `tagName`, up to the next one. */
export function splitAtTags(markup: string, tagName: string): string[] {
  const parts = markup.split(`<${tagName}`, MAX_XML_ELEMENT_COUNT);
  if (parts.length === MAX_XML_ELEMENT_COUNT) {
    throw new ImportRefusal('tooComplex');
  }
  return parts.slice(1);
}

export function listStartTags(markup: string, tagName: string): string[] {
  return markup.match(new RegExp(`<${tagName}\\s[^<]*>`, 'g')) ?? [];
}

export function decodeText(markup: string): string {
  if (!ENCODED_CHARACTER.test(markup)) {
    return markup;
  }
  return decodeXML(decodeUtf8(markup)).replace(
    /\r\n|_x([\da-fA-F]{4})_/g,
    (_match, hex?: string) => (hex ? String.fromCharCode(parseInt(hex, 16)) : '\n'),
  );
}

export function getAttribute(startTag: string, name: string): string {
  return decodeText(new RegExp(`[\\s:]${name}=(["'])(.*?)\\1`).exec(startTag)?.[2] ?? '');
}

/** Joins the runs of a shared or inline string, leaving out phonetic hints. */
export function readRichText(markup: string): string {
  let text = '';
  TEXT_RUN.lastIndex = 0;
  for (let run = TEXT_RUN.exec(markup); run; run = TEXT_RUN.exec(markup)) {
    text += run[1];
  }
  return decodeText(text).slice(0, MAX_CELL_LENGTH);
}
