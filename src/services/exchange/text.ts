/** Shortens `text` to `maxLength` UTF-16 units, with an ellipsis and without splitting a pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  return `${text
    .slice(0, maxLength - 1)
    .replace(/[\ud800-\udbff]$/, '')
    .trimEnd()}…`;
}

/** Replaces unpaired surrogates and the two non-characters, which make an XML file unreadable. */
export function replaceInvalidUnicode(text: string): string {
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff\ufffe\uffff]/g, match =>
    match.length === 2 ? match : '\ufffd',
  );
}

export function joinLines(lines: readonly (string | false | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}
