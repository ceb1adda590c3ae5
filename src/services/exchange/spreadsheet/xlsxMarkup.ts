import { decodeXML } from 'entities';
import { convertToByteString, decodeUtf8 } from '../import/decodeUtf8';
import type { Archive } from '../import/openArchive';

// Every pattern stops at the next "<", so that malformed markup cannot cause quadratic scanning.
const TEXT_RUN = /<t(?:\s[^<>]*)?>([^<]*)<\/t>(?!\s*<\/rPh>)/g;
const ENCODED_CHARACTER = /[&_\r\x80-\xff]/;

/** Returns the markup as a byte string, without the namespace prefix that some writers add. */
export function readMarkup(archive: Archive, path: string): string {
  const markup = convertToByteString(archive.readFile(path));
  const prefix = /<(\w+:)?\w/.exec(markup)?.[1];
  return prefix ? markup.replace(new RegExp(`(</?)${prefix}`, 'g'), '$1') : markup;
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
  return decodeText(text);
}
