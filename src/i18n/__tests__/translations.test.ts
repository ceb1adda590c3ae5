import { createI18n } from '..';
import { flattenMessages } from '../../../test/support/flattenMessages';
import { en } from '../en';
import { sl } from '../sl';

function getPlaceholders(message) {
  return [...new Set(message.match(/\{\{\w+/g))].filter(name => name !== '{{count').sort();
}

const englishMessages = new Map(flattenMessages(en));
const slovenianMessages = new Map(flattenMessages(sl));

test('Slovenian has every English key, with four forms for each plural', () => {
  const expectedKeys = [...englishMessages.keys()].flatMap(key =>
    key.endsWith('_one') ? [key, key.replace(/_one$/, '_two'), key.replace(/_one$/, '_few')] : key,
  );
  expect([...slovenianMessages.keys()].sort()).toEqual(expectedKeys.sort());
});

test('both languages use the same placeholders', () => {
  for (const [key, message] of slovenianMessages) {
    const englishMessage = englishMessages.get(key.replace(/_(two|few)$/, '_other'));
    expect([key, getPlaceholders(message)]).toEqual([key, getPlaceholders(englishMessage)]);
  }
});

test.each([
  [1, 'pred 1 uro'],
  [2, 'pred 2 urama'],
  [3, 'pred 3 urami'],
  [101, 'pred 101 uro'],
  [102, 'pred 102 urama'],
])('selects the Slovenian plural form for %i', (count, expectedText) => {
  expect(createI18n('sl').t('common.hoursAgo', { count })).toBe(expectedText);
});
