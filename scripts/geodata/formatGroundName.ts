/** Prepositions, and the common nouns that Slovenian place names do not capitalize. */
const LOWER_CASE_WORDS = new Set([
  ...['in', 'na', 'nad', 'niže', 'ob', 'pod', 'pri', 'v', 'za'],
  ...['goricah', 'gozd', 'hrib', 'jama', 'krajina', 'mesto', 'stena', 'trg', 'vas'],
]);

/** Lower case in these landforms, unlike in settlements: Kranjska Gora, Sinji Vrh, Babno Polje. */
const LANDFORM_NOUNS = /(?<=(?:Šmarna|Križna|Mala) )Gora|(?<=Ljubljanski )Vrh|(?<=Sorško )Polje/;

/** Lovišče s posebnim namenom, lovska družina. */
const ACRONYMS = new Set(['lpn', 'ld']);

/** "ŠMARTNO  PRI LITIJI" becomes "Šmartno pri Litiji". */
export function formatGroundName(sourceName: string): string {
  return sourceName
    .normalize()
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/\p{L}+/gu, (word, offset: number, name: string) => {
      if (ACRONYMS.has(word)) {
        return word.toUpperCase();
      }
      const startsName = /(^|- ?|^lpn |^ld )$/.test(name.slice(0, offset));
      return !startsName && LOWER_CASE_WORDS.has(word)
        ? word
        : word[0].toUpperCase() + word.slice(1);
    })
    .replace(LANDFORM_NOUNS, noun => noun.toLowerCase());
}
