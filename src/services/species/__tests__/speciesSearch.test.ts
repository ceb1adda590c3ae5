import { REFERENCE_CONTENT } from '../../../data/referenceContent';
import { searchSpecies } from '../speciesSearch';

test.each([
  ['sakal', ['golden-jackal']],
  ['ŠAKAL', ['golden-jackal']],
  ['srnjak', ['roe-deer']],
  ['jelenjad', ['red-deer']],
  ['kosuta', ['red-deer', 'fallow-deer']],
  ['ozimec', ['wild-boar']],
  ['  deer red ', ['red-deer']],
  ['martes', ['stone-marten', 'pine-marten']],
  ['.*', []],
])('"%s" matches %j', (query, expectedIds) => {
  expect(searchSpecies(REFERENCE_CONTENT, query).map(species => species.id)).toEqual(expectedIds);
});
