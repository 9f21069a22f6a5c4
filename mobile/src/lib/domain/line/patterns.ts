/** Builds regular expressions from word tables, and matches them at an index. */

/** The template tag for the source of a regular expression. */
export const regex = String.raw;

export const DIGITS = [...'0123456789'];

const DIGIT_NINE_CODE = '9'.charCodeAt(0);

/** A table of words with a value each. */
export interface Lexicon {
  words: string[];
  pattern: string;
  getValue(word: string | undefined): number | undefined;
}

/** Splits a comma-separated list. */
export function listWords(wordList: string): string[] {
  return wordList.split(',').map((word) => word.trim());
}

/** Every word of `stems` followed by every word of `suffixes`, with and without a space. */
export function combineWords(stems: string[], suffixes: string[]): string[] {
  return stems.flatMap((stem) =>
    suffixes.flatMap((suffix) => [stem + suffix, `${stem} ${suffix}`]),
  );
}

export function anyOf(...patterns: string[]): string {
  return `(?:${patterns.join('|')})`;
}

/** Matches the longest word of a comma-separated list. A space inside a word is optional. */
export function anyWord(wordList: string): string {
  const words = listWords(wordList).sort((first, second) => second.length - first.length);
  return anyOf(...words.map((word) => word.replaceAll(' ', ' ?')));
}

/** Matches the longest of `words`, grouped by initial so that they are not tried one by one. */
export function anyByInitial(words: string[]): string {
  const suffixesByInitial = new Map<string, string[]>();
  // Reverse order puts each word before its prefixes.
  for (const word of [...words].sort().reverse()) {
    const initial = word.charAt(0);
    suffixesByInitial.set(initial, [...(suffixesByInitial.get(initial) ?? []), word.slice(1)]);
  }
  return anyOf(
    ...Array.from(suffixesByInitial, ([initial, suffixes]) => `[${initial}]${anyOf(...suffixes)}`),
  );
}

/** Each key of `rows` is a comma-separated list of synonyms. */
export function defineLexicon(rows: Record<string, number>): Lexicon {
  const wordList = Object.keys(rows).join(',');
  const values = new Map(
    Object.entries(rows).flatMap(([synonyms, value]) =>
      listWords(synonyms)
        .flatMap((word) => [word, word.replaceAll(' ', '')])
        .map((word) => [word, value] as const),
    ),
  );
  return {
    words: [...values.keys()],
    pattern: anyWord(wordList),
    getValue: (word) =>
      word ? (values.get(word) ?? values.get(word.replaceAll(' ', ''))) : undefined,
  };
}

/** The value of a numeral, or of a word in `numberWords`; 0 for a group that did not match. */
export function readNumber(text: string | undefined, numberWords: Lexicon): number {
  if (text === undefined) return 0;
  return text.charCodeAt(0) <= DIGIT_NINE_CODE ? Number(text) : (numberWords.getValue(text) ?? 0);
}

type TextMatcher<Result> = (text: string, index: number) => Result;

/** Tests whether `pattern` matches the text that starts at an index. */
export function createForwardTest(pattern: string): TextMatcher<boolean> {
  const expression = new RegExp(pattern, 'y');
  return (text, index) => {
    expression.lastIndex = index;
    return expression.test(text);
  };
}

/** Tests whether `pattern` matches the text that ends at an index. */
export function createBackwardTest(pattern: string): TextMatcher<boolean> {
  return createForwardTest(`(?<=${pattern})`);
}

/** Moves an index past the match of `pattern` that starts there, if there is one. */
export function createForwardSkip(pattern: string): TextMatcher<number> {
  const expression = new RegExp(pattern, 'y');
  return (text, index) => {
    expression.lastIndex = index;
    return expression.test(text) ? expression.lastIndex : index;
  };
}

/** Moves an index back over the match of `pattern` that ends there, if there is one. */
export function createBackwardSkip(pattern: string): TextMatcher<number> {
  const expression = new RegExp(`(?<=(${pattern}))`, 'y');
  return (text, index) => {
    if (index === 0) return 0;
    expression.lastIndex = index;
    return index - (expression.exec(text)?.[1]?.length ?? 0);
  };
}
