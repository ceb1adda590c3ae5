import { decodeHTML } from 'entities';

const HTML_MARKUP = /<\/\w+>|<(br|img|hr)\b[^<>]*>|&#?\w+;/i;
const LINE_END_TAG = /<br\b[^<>]*>|<\/(p|div|tr|li|h\d)>/gi;

/** A KML description is either plain text or HTML. */
export function convertHtmlToText(description: string): string {
  if (!HTML_MARKUP.test(description)) {
    return description;
  }
  // Locus Map surrounds the user's own text with a generated table.
  const userHtml = description.split('<!-- desc_user:start -->')[1]?.split('<!-- desc_user:end')[0];
  const text = (userHtml ?? description)
    .split(/<(?:script|style)\b/i)
    .map((part, index) => (index === 0 ? part : (part.split(/<\/(?:script|style)>/i)[1] ?? '')))
    .join('')
    .replace(/[\r\n]\s*/g, ' ')
    .replace(LINE_END_TAG, '\n')
    .replace(/<\/t[dh]>/gi, ' ')
    .replace(/<[a-z/!][^<>]*>/gi, '');
  return decodeHTML(text).trim();
}
