import { createI18n } from '../../../i18n';
import { createFormatters } from '../formatters';

test.each([
  ['formatDateTime', new Date(2027, 0, 7, 6, 30), '7 Jan 2027, 06:30', '7. 1. 2027, 06:30'],
  ['formatDistance', 409.6, '410 m', '410 m'],
  ['formatDistance', 999.7, '1 km', '1 km'],
  ['formatDistance', 2440, '2.4 km', '2,4 km'],
  ['formatNumber', -0.2, '0', '0'],
  ['formatByteSize', 12_340_000, '12.3 MB', '12,3 MB'],
  ['formatByteSize', 4_560_000_000, '4.6 GB', '4,6 GB'],
  ['formatAge', 2.5 * 3_600_000, '2 hours ago', 'pred 2 urama'],
  ['formatCompassPoint', -44, 'NW', 'SZ'],
  ['formatCompassPoint', 350, 'N', 'S'],
])('%s(%p) is "%s" and "%s"', (functionName, input, ...expectedTexts) => {
  const texts = ['en', 'sl'].map(language =>
    createFormatters(language, createI18n(language).t)[functionName](input),
  );
  expect(texts).toEqual(expectedTexts);
});
