/** Every time and count that can truthfully be stated about some done entries and photos. */
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/lib/domain/days';
import type { EntryDraft } from '@/lib/domain/entries';
import type { Fact } from './claim';
import { listClaims } from './claimReader';
import { NUMBER, PHOTO_MENTION } from './countRules';
import { DAY_PARTS, isInDayPart } from './dayParts';
import { normalizeNumerals } from './numerals';

type DoneEntry = Pick<EntryDraft, 'text' | 'startMin' | 'endMin'>;

/** What a model is told, and therefore all that its answer may state. */
export interface Evidence {
  doneEntries: readonly DoneEntry[];
  photoCount: number;
}

const NUMBER_PATTERN = new RegExp(NUMBER, 'g');
/** A Latin word, or each pair of Hangul syllables, because Korean compounds have no spaces. */
const TERM_PATTERN = /([a-z]{3,})|(?=([가-힣]{2}))/g;

function listEntryFacts({ startMin, endMin }: DoneEntry): Fact[] {
  if (startMin === null) return [];
  const facts: Fact[] = [`time:${startMin}`];
  if (endMin !== null)
    facts.push(`time:${endMin % MINUTES_PER_DAY}`, `duration:${endMin - startMin}`);
  for (let minute = startMin; minute <= (endMin ?? startMin); minute += MINUTES_PER_HOUR) {
    const dayParts = DAY_PARTS.filter((part) => isInDayPart(minute % MINUTES_PER_DAY, part));
    facts.push(...dayParts.map(({ name }): Fact => `dayPart:${name}`));
  }
  return facts;
}

/** From each timed entry's start and end to the start of the next. */
function listIntervalFacts(entries: readonly DoneEntry[]): Fact[] {
  const spans = entries
    .flatMap(({ startMin, endMin }) => (startMin === null ? [] : { startMin, endMin }))
    .sort((first, second) => first.startMin - second.startMin);
  return spans.flatMap(({ startMin, endMin }, index): Fact[] => {
    const nextStartMin = spans[index + 1]?.startMin;
    if (nextStartMin === undefined) return [];
    return [
      `interval:${nextStartMin - startMin}`,
      `interval:${nextStartMin - (endMin ?? startMin)}`,
    ];
  });
}

/** Whatever the owner wrote in a title is a fact. */
function listTitleFacts(title: string): Fact[] {
  const numbers = title.match(NUMBER_PATTERN) ?? [];
  // A plain number, as in "chapter 3", must not pass for a count of entries or photos.
  const specificClaims = listClaims(title).filter(
    (claim) => !claim.some((fact) => fact.startsWith('titleNumber')),
  );
  const dayParts = DAY_PARTS.filter(({ titlePattern }) => titlePattern.test(title));
  return [
    ...specificClaims.flat(),
    ...numbers.map((number): Fact => `titleNumber:${Number(number)}`),
    ...dayParts.map(({ name }): Fact => `dayPart:${name}`),
    ...(PHOTO_MENTION.test(title) ? (['titleMentionsPhotos'] as const) : []),
  ];
}

function listRepetitionFacts(titles: readonly string[]): Fact[] {
  const countsByTerm = new Map<string | undefined, number>();
  for (const title of titles) {
    const terms = Array.from(title.matchAll(TERM_PATTERN), ([, word, pair]) => word ?? pair);
    for (const term of new Set([title, ...terms])) {
      countsByTerm.set(term, (countsByTerm.get(term) ?? 0) + 1);
    }
  }
  return [1, ...countsByTerm.values()].map((count): Fact => `repetitionCount:${count}`);
}

export function collectFacts({ doneEntries, photoCount }: Evidence): Set<Fact> {
  const titles = doneEntries.map((entry) => normalizeNumerals(entry.text));
  return new Set<Fact>([
    `entryCount:${doneEntries.length}`,
    `photoCount:${photoCount}`,
    ...(photoCount > 0 ? (['hasPhotos'] as const) : []),
    ...doneEntries.map((_, index): Fact => `entrySubtotal:${index + 1}`),
    ...doneEntries.flatMap(listEntryFacts),
    ...listIntervalFacts(doneEntries),
    ...titles.flatMap(listTitleFacts),
    ...listRepetitionFacts(titles),
  ]);
}
