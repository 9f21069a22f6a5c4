/** Reads counts of photos, of entries and of anything else, in English and Korean. */
import { regex } from '@/lib/domain/line/patterns';
import { defineClaimRule, FUNCTION_WORD, PHRASE_END, type Claim, type ClaimRule } from './claim';
import { KOREAN_WORD_END } from './numerals';

export const NUMBER = regex`\d+(?:\.\d+)?`;

const COUNT = regex`(?<![\d.])(?<count>${NUMBER})`;
const ADJECTIVES = `(?:(?!(?:${FUNCTION_WORD}|times|things|kept|took) )[a-z]+ ){0,2}`;
const PHOTO_NOUN = regex`\b(?:photo|photograph|picture|pic|snapshot|snap|shot|image)s?\b`;
const ENTRY_NOUN = regex`(?:things?|tasks?|items?|entry|entries|plans?|activity|activities|to-dos?|accomplishments?)\b`;
const KOREAN_FILLER = '[은는을를이가도만]? ?(?:(?:모두|총|딱|무려) )?';
const KOREAN_ENTRY_NOUN = '(?<![가-힣])(?:일정|일과|활동|할일|일)';

export const PHOTO_MENTION = new RegExp(regex`\b(?:photo|picture|snapshot)|사진|촬영`);
const NEGATION = /\b(?:no|not|none|without)\b|n't|없|않|못|안 /;
const SUBTOTAL_WORD =
  /\b(?:more|other|remaining|(?:first|last) \d|in the (?:morning|afternoon|evening))\b|나머지| 더 |(?:오전|오후|아침|저녁)[에엔]/;

type CountGroups = Partial<Record<'count' | 'noNoun', string>>;

function readPhotoCount({ count }: CountGroups, sentence: string): Claim {
  // "Not a single photo" and "사진은 한 장도 없다" mean none.
  const mayMeanNone = Number(count) === 1 && NEGATION.test(sentence);
  return mayMeanNone ? ['photoCount:0', 'photoCount:1'] : [`photoCount:${Number(count)}`];
}

function readEntryCount({ count }: CountGroups, sentence: string): Claim {
  const kind = SUBTOTAL_WORD.test(sentence) ? 'entrySubtotal' : 'entryCount';
  return [`${kind}:${Number(count)}`];
}

function readOtherCount({ count, noNoun }: CountGroups, sentence: string): Claim {
  const value = Number(count);
  const claim: Claim = [`titleNumber:${value}`, `repetitionCount:${value}`];
  if (noNoun !== undefined) claim.push(`entryCount:${value}`);
  if (PHOTO_MENTION.test(sentence)) claim.push(`photoCount:${value}`);
  return claim;
}

/** Applied in order, after the time rules. */
export const COUNT_RULES: ClaimRule[] = [
  defineClaimRule(`${COUNT} ${ADJECTIVES}${PHOTO_NOUN}`, readPhotoCount),
  defineClaimRule(
    `사진${KOREAN_FILLER}${COUNT}(?: ?[장컷개]|${KOREAN_WORD_END}(?! [가-힣]))`,
    readPhotoCount,
  ),
  defineClaimRule(`${COUNT} ?[장컷개]의 (?:[가-힣]+ )?사진`, readPhotoCount),
  defineClaimRule(regex`\bno ${PHOTO_NOUN}|사진[은이도]? 없`, () => ['photoCount:0']),
  defineClaimRule(regex`\ban? ${PHOTO_NOUN}`, (_, sentence) => [
    ...readPhotoCount({ count: '1' }, sentence),
    'titleMentionsPhotos',
  ]),

  defineClaimRule(`${COUNT} ${ADJECTIVES}${ENTRY_NOUN}`, readEntryCount),
  defineClaimRule(`${COUNT} ?(?:가지|[개건번]의 (?:할 )?${KOREAN_ENTRY_NOUN})`, readEntryCount),
  defineClaimRule(`${KOREAN_ENTRY_NOUN}${KOREAN_FILLER}${COUNT} ?[개건]`, readEntryCount),

  // A number with no noun, or with a general one, may count the entries: "finished all 3".
  defineClaimRule(
    regex`${COUNT}(?:(?<noNoun>${PHRASE_END}| ?[개건]| (?:다|모두) |[을를]| (?:errands|events|appointments|chores)\b)|)`,
    readOtherCount,
  ),
  defineClaimRule(PHOTO_MENTION.source, (_, sentence) =>
    NEGATION.test(sentence) ? ['hasPhotos', 'photoCount:0'] : ['hasPhotos', 'titleMentionsPhotos'],
  ),
];
