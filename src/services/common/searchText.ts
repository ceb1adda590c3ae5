/** Lower-cases `text` and removes diacritics, so that "sakal" matches "Šakal". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd');
}

export function getSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** True when `text` contains every word of `query`. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return getSearchTerms(query).every(term => normalizedText.includes(term));
}
