import fc from 'fast-check';
import { toSearchText } from '@/lib/domain/text';
import { buildExcerpt, toSearchTerm, truncateText } from './excerpt';

function renderExcerpt(text, query) {
  return buildExcerpt(text, toSearchTerm(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('buildExcerpt', () => {
  it('marks every match and keeps its letter case', () => {
    expect(renderExcerpt('Café, then café', 'CAFÉ')).toBe('[Café], then [café]');
  });

  it('marks a match in decomposed Hangul', () => {
    expect(renderExcerpt('친구랑제주도'.normalize('NFD'), '제주')).toBe('친구랑[제주]도');
  });

  it('keeps offsets after a letter whose lower case is longer', () => {
    expect(renderExcerpt('İzmir trip', 'trip')).toBe('İzmir [trip]');
  });

  it('starts at a word shortly before a distant match', () => {
    const text = 'We walked for most of the afternoon and found a tiny bookshop';
    expect(renderExcerpt(text, 'book')).toBe('…and found a tiny [book]shop');
  });

  it('shows a short text whole', () => {
    expect(renderExcerpt('The window seat at the café', 'café')).toBe(
      'The window seat at the [café]',
    );
  });

  it('puts the lines of a memo on one line', () => {
    expect(renderExcerpt('milk\n\neggs\nbread', 'eggs')).toBe('milk [eggs] bread');
  });

  it('ends a long text with an ellipsis', () => {
    expect(renderExcerpt(`tea ${'x'.repeat(20_000)}`, 'tea')).toMatch(/^\[tea\] x{156}…$/);
  });

  it('marks any substring of any text, and splits no surrogate pair', () => {
    const character = fc.constantFrom(...'aAÉİΣς치과😀 \n’%_');
    const characters = fc.array(character, { minLength: 1, maxLength: 300, size: 'max' });
    fc.assert(
      fc.property(characters, fc.nat(), fc.integer({ min: 1, max: 8 }), (text, offset, length) => {
        const start = offset % text.length;
        const term = toSearchTerm(text.slice(start, start + length).join(''));
        fc.pre(term !== '');

        const segments = buildExcerpt(text.join(''), term);

        const matches = segments.filter((segment) => segment.isMatch);
        expect(new Set(matches.map((match) => toSearchText(match.text)))).toEqual(new Set([term]));
        expect(segments.every((segment) => segment.text.isWellFormed())).toBe(true);
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});

describe('truncateText', () => {
  it('does not cut an emoji in half', () => {
    expect(truncateText(`${'a'.repeat(159)}😀 more`)).toBe(`${'a'.repeat(159)}…`);
  });
});
