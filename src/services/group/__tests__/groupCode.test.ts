import { generateGroupCode, parseCodeInput } from '../groupCode';
import { buildInviteLink, parseInviteLink } from '../inviteLink';

test('generated codes are distinct and have ten characters, none of them confusable', () => {
  const codes = Array.from({ length: 500 }, generateGroupCode);
  expect(new Set(codes).size).toBe(500);
  expect(codes.filter(code => !/^[A-Z0-9]{10}$/.test(code))).toEqual([]);
  expect(codes.join('')).not.toMatch(/[0OQ1IL2Z5S6G8BUV]/);
});

test.each([
  [' pogon27\n', 'POGON27'],
  ['pogon 27', 'POGON27'],
  ['POGON-27', 'POGON27'],
  [`Join my group with the code POGON27\n${buildInviteLink('POGON27')}.`, 'POGON27'],
  ['POGON', null],
  ['POGON27POGON27', null],
  ['PREŽA3', null],
])('parseCodeInput(%j) is %j', (text, expectedCode) => {
  expect(parseCodeInput(text)).toBe(expectedCode);
});

test.each([
  'zalaz://group/',
  'zalaz://group/POGON27POGON27',
  'zalaz://group/POGON2%C5%BD',
  'zalaz://list/POGON27',
])('%s is not an invite link', url => expect(parseInviteLink(url)).toBeNull());
