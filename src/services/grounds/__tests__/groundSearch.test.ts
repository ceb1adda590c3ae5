import type { HuntingGround } from '../../../types/ground';
import { searchGrounds } from '../groundSearch';

const GROUNDS = [
  ['0101', 'Podlog'],
  ['0102', 'Črni Log-Brezje'],
  ['0203', 'Logarji'],
  ['1010', 'Log'],
  ['1011', 'Sv. Urban'],
].map(([groundCode, name]) => ({ groundCode, name }) as HuntingGround);

test.each([
  ['log', ['1010', '0203', '0102', '0101']],
  [' brezje  CRNI', ['0102']],
  ['črni log - brezje', ['0102']],
  ['LD Logarji', ['0203']],
  ['lovska družina podlog', ['0101']],
  ['Sveti Urban', ['1011']],
  ['sv.urban', ['1011']],
  ['0203', ['0203']],
  ['101', ['0101', '1010', '1011']],
  ['potok', []],
  [' ', []],
  ['.*', []],
])('"%s" finds %j', (query, expectedCodes) => {
  expect(searchGrounds(GROUNDS, query).map(ground => ground.groundCode)).toEqual(expectedCodes);
});
