const PLAIN_DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;

/** Digit grouping that cannot be read as a decimal separator, with the grouping character. */
const GROUPED_DECIMALS: readonly [pattern: RegExp, groupSeparator: RegExp][] = [
  [/^[+-]?\d{1,3}(\s\d{3})+([.,]\d+)?$/, /\s/g],
  [/^[+-]?\d{1,3}(\.\d{3})+(,\d+|\.\d{3})$/, /\./g],
  [/^[+-]?\d{1,3}(,\d{3})+(\.\d+|,\d{3})$/, /,/g],
];

/**
 * Parses the whole of `text` as one number, or returns null. A single comma or point is always the
 * decimal separator.
 */
export function parseDecimal(text: string): number | null {
  const signedText = text.trim().replace(/^−/, '-');
  const groupSeparator = GROUPED_DECIMALS.find(([pattern]) => pattern.test(signedText))?.[1];
  const plainText = groupSeparator ? signedText.replace(groupSeparator, '') : signedText;
  const value = Number(plainText.replace(',', '.'));
  return Number.isFinite(value) && PLAIN_DECIMAL.test(plainText) ? value : null;
}

/** True for text such as "1.500", which is 1500 in Slovenian and 1.5 in English. */
export function hasAmbiguousSeparator(text: string): boolean {
  return /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(text.trim());
}
