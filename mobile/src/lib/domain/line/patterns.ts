/** Builds regular expressions from word tables, and matches them at an index. */

/** The template tag for the source of a regular expression. */
export const regex = String.raw;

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

export function anyOf(...patterns: string[]): string {
  return `(?:${patterns.join('|')})`;
}

/** Matches the longest word of a comma-separated list. A space inside a word is optional. */
export function anyWord(wordList: string): string {
  const words = listWords(wordList).sort((first, second) => second.length - first.length);
  return anyOf(...words.map((word) => word.replaceAll(' ', ' ?')));
}

/** Each key of `rows` is a comma-separated list of synonyms. */
export function defineLexicon(rows: Record<string, number>): Lexicon {
  const wordList = Object.keys(rows).join(',');
  const values = new Map(
    Object.entries(rows).flatMap(([synonyms, value]) =>
      listWords(synonyms).map((word) => [word.replaceAll(' ', ''), value] as const),
    ),
  );
  return {
    words: listWords(wordList),
    pattern: anyWord(wordList),
    getValue: (word) =>
      word ? (values.get(word) ?? values.get(word.replaceAll(' ', ''))) : undefined,
  };
}

/** The value of a numeral, or of a word in `numberWords`; 0 for a group that did not match. */
export function readNumber(text: string | undefined, numberWords: Lexicon): number {
  return Number(text) || (numberWords.getValue(text) ?? 0);
}

/** Compiles a pattern for the text that starts at an index. */
export function compileForward(pattern: string): RegExp {
  return new RegExp(pattern, 'y');
}

/** Compiles a pattern for the text that ends at an index. */
export function compileBackward(pattern: string): RegExp {
  return new RegExp(`(?<=(${pattern}))`, 'y');
}

export function matchesAt(pattern: RegExp, text: string, index: number): boolean {
  pattern.lastIndex = index;
  return pattern.test(text);
}

/** The end of the match of a forward pattern, or `index` without one. */
export function skipForward(pattern: RegExp, text: string, index: number): number {
  pattern.lastIndex = index;
  return pattern.test(text) ? pattern.lastIndex : index;
}

/** The start of the match of a backward pattern, or `index` without one. */
export function skipBackward(pattern: RegExp, text: string, index: number): number {
  pattern.lastIndex = index;
  return index - (pattern.exec(text)?.[1]?.length ?? 0);
}
