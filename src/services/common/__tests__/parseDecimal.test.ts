import { hasAmbiguousSeparator, parseDecimal } from '../parseDecimal';

test.each([
  ['46,0569', 46.0569],
  [' 46.0569 ', 46.0569],
  ['46.057', 46.057],
  ['−14,5', -14.5],
  ['+12', 12],
  [',5', 0.5],
  ['18,', 18],
  ['462 131,5', 462131.5],
  ['462\u00a0131', 462131],
  ['462.131,5', 462131.5],
  ['462,131.5', 462131.5],
  ['1.250.000', 1250000],
])('parses %j as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ' ', '-', ',', '46,05,69', '46.05x', '12 kg', '46 14', '1e3', '0x10', 'Infinity'])(
  'rejects %j',
  text => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('rejects a number that overflows', () => {
  expect(parseDecimal('9'.repeat(400))).toBeNull();
});

test('detects a separator that may group thousands', () => {
  const texts = ['1.500', '12,000', '0,500', '1,5', '1500', '1500.000'];
  expect(texts.filter(hasAmbiguousSeparator)).toEqual(['1.500', '12,000']);
});
