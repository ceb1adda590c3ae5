import { REFERENCE_CONTENT } from '../referenceContent';
import { SILHOUETTES } from '../silhouettes';
import { extractPathData } from '../silhouettes/extractPathData';

const iconKeys = REFERENCE_CONTENT.species.map(species => species.iconKey);

describe('SILHOUETTES', () => {
  it('has a silhouette for every species and no unused key', () => {
    expect(new Set(Object.keys(SILHOUETTES))).toEqual(new Set(iconKeys));
  });

  it('has a distinct silhouette for each species', () => {
    expect(new Set(Object.values(SILHOUETTES)).size).toBe(iconKeys.length);
  });

  it.each(iconKeys)('contains only SVG path commands and numbers for %s', iconKey => {
    expect(SILHOUETTES[iconKey]).toMatch(/^m[mlhvcsqtaz\d .-]+z$/i);
  });
});

describe('extractPathData', () => {
  it('returns the d attribute of a single path', () => {
    expect(extractPathData({ body: '<path fill="currentColor" d="M0 0h8v8z"/>' })).toBe(
      'M0 0h8v8z',
    );
  });

  it.each([
    '<circle r="8"/>',
    '<path fill="currentColor" d="M0 0h8v8z"/><path fill="currentColor" d="M9 9h8v8z"/>',
  ])('rejects the body %s', body => {
    expect(() => extractPathData({ body })).toThrow('single path element');
  });
});
