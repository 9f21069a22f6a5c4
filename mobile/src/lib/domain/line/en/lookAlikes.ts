/** English words that show a number or a date word to be part of the title. */
import { anyWord } from '@/lib/domain/line/patterns';

/** Words before a number that make it an index, a score or a quantity. */
export const NUMBER_LABEL = anyWord(`p, pp, pg, pgs, page, pages, ch, chs, chap, chapter, chapters,
  section, sections, unit, units, module, modules, part, parts, step, steps, verse, verses,
  q, question, questions, problem, problems, ex, exercises, slide, slides, line, lines, items,
  ep, eps, episode, episodes, season, seasons, vol, volume, volumes, level, levels, grade, grades,
  age, ages, aged, size, sizes, room, rooms, rm, apt, suite, floor, floors,
  gate, gates, platform, row, rows, seat, seats, table, tables, aisle, route, no, number, numbers,
  v, ver, version, ios, score, scored, won, lost, drew, beat, win, buy, get, order, bring, add, need,
  take, grab, invite, pick, make, chop, boil, print, send, find, solve, do, use, choose, bus`);

/** Units that make any number before them a quantity. */
export const UNIT = anyWord(`cups, tsp, tbsp, oz, lb, lbs, pounds, kg, mg, liters, litres, gallons,
  inches, ft, feet, mm, cm, km, miles, dozen, stars, percent, secs, seconds, mins, minutes, hrs, hours,
  days, business days, nights, weeks, months, years, yrs, dollars, bucks, euros, cents, degrees`);

/** Units that are also ordinary words, so they count only after a fraction or a range. */
export const AMBIGUOUS_UNIT =
  anyWord(`cup, teaspoon, tablespoon, pound, g, ml, l, liter, litre, gallon,
  gal, pint, inch, mile, sec, min, minute, hr, hour, of, price, dose, tablet, tank`);

/** Nouns that make a range a count, as in `2-3 people`, but may follow a date or `at 3`. */
export const COUNTED_NOUN =
  anyWord(`people, ppl, persons, guests, adults, players, students, friends,
  pages, chapters, problems, questions, words, slides, sets, reps, laps, items, things, pieces, pcs,
  copies, boxes, bags, bottles, cans, packs, slices, servings, pills, tablets, tickets, eggs, apples,
  bananas, books, ideas, options, quotes, places, points, glasses, articles, episodes, paragraphs,
  times, each, per, year olds`);

/** Words after a spelled-out number in a name or an idiom, such as `at Five Guys`. */
export const NUMBER_IDIOM_WORD = anyWord('point, time, of, guys, flags, seasons, eleven');

export const STREET_WORD = anyWord('st, street, ave, avenue, rd, road, blvd, boulevard, lane, ln');

/** Words after an ordinal that make it a rank, as in `the 3rd floor`. */
export const RANKED_NOUN =
  anyWord(`floor, grader, graders, draft, edition, row, chapter, page, episode,
  century, inning, hole, attempt, level, semester, version, item, amendment`);

/** Words that make an ordinal a rank, except after `on` or `by`: `on the 15th book flights`. */
export const AMBIGUOUS_RANKED_NOUN =
  anyWord(`grade, time, round, place, season, half, quarter, period,
  try, birthday, bday, anniversary, annual, dose, shot, coat, exit, door, gate, day, week, month, year,
  term, one, book, part, question`);

/** Words before `3:16` or `3/5` that make it a verse, a ratio, a score or a version. */
export const RATIO_LABEL = anyWord(`psalm, psalms, genesis, exodus, proverbs, isaiah, romans,
  corinthians, read john, read mark, read luke, read matthew, verse, ratio, scale, pace, score, scored,
  rated, rating, page, v, version`);

/** Words before `sun`, `sat` or `wed` as a noun or a verb. */
export const WORD_BEFORE_HOMONYM = anyWord(`the, a, some, my, his, her, i, we, he, she, they, newly,
  get, got, full`);

/** Phrases that start with the short name of a weekday. */
export const WEEKDAY_LOOK_ALIKES = `sun cream, sun screen, sun block, sun lotion, sun hat, sun glasses,
  sun salutation, sun salutations, sun dried, sun-dried, sun lamp, sun shade, sun visor, sun lounger,
  sun tan, sun room, sun valley, sun tzu, sun protection, sun is, sat prep, sat exam, sat test,
  sat practice test, sat score, sat scores, sat tutor, sat tutoring, sat math, sat vocab,
  sat registration, sat nav, sat down, mon ami, mon amour`;

/** Verbs after `may` as an auxiliary. */
export const VERB_AFTER_MAY = anyWord(`be, not, have, need, take, want, come, get, go, run, help,
  change, join, arrive`);
