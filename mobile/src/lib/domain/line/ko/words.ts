/** The Korean words for dates and times. */
import { DAYS_PER_WEEK, MONTHS_PER_YEAR } from '@/lib/domain/days';
import { MIDNIGHT_HOUR, NOON_HOUR } from '@/lib/domain/line/clockValues';
import { defineLexicon } from '@/lib/domain/line/patterns';
import { DAY_PART } from '@/lib/domain/line/tokens';

export const DAY_OFFSETS = defineLexicon({
  그끄저께: -3,
  '그제, 그저께, 엊그제, 엊그저께': -2,
  '어제, 어저께': -1,
  '오늘, 금일': 0,
  '내일, 낼': 1,
  '모레, 내일 모레, 낼 모레, 내일모래, 낼모래': 2,
  글피: 3,
  그글피: 4,
});

export const WEEK_OFFSETS = defineLexicon({
  '지지난 주, 지지난, 저저번 주, 저저번': -2,
  '지난 주, 지난, 저번 주, 저번, 지난번': -1,
  '이번 주, 이번, 요번 주, 요번, 금주': 0,
  '다음 주, 다음, 담 주, 담, 차주': 1,
  '다다음 주, 다다음, 다담 주': 2,
});

export const MONTH_OFFSETS = defineLexicon({
  '지난 달, 저번 달': -1,
  '이번 달, 요번 달, 이 달': 0,
  '다음 달, 담 달, 내달': 1,
  '다다음 달, 다담 달': 2,
});

export const YEAR_OFFSETS = defineLexicon({ 작년: -1, '올해, 금년': 0, 내년: 1, 내후년: 2 });

export const WEEKDAYS = defineLexicon({ 일: 0, 월: 1, 화: 2, 수: 3, 목: 4, 금: 5, 토: 6 });

export const DAY_COUNTS = defineLexicon({
  하루: 1,
  이틀: 2,
  '사흘, 삼 일': 3,
  나흘: 4,
  닷새: 5,
  엿새: 6,
  '일 주일': 7,
  열흘: 10,
  '이 주일, 이 주': 14,
  보름: 15,
  '삼 주일, 삼 주': 21,
});

export const DAY_UNITS = defineLexicon({ 일: 1, '주, 주일': DAYS_PER_WEEK });
export const MONTH_UNITS = defineLexicon({ '달, 개월': 1, 년: MONTHS_PER_YEAR });

export const NATIVE_NUMBERS = defineLexicon({
  한: 1,
  두: 2,
  세: 3,
  네: 4,
  다섯: 5,
  여섯: 6,
  일곱: 7,
  여덟: 8,
  아홉: 9,
  열: 10,
  '열 한': 11,
  '열 두': 12,
});

export const MINUTE_NUMBERS = defineLexicon({
  오: 5,
  십: 10,
  십오: 15,
  이십: 20,
  이십오: 25,
  삼십: 30,
  삼십오: 35,
  사십: 40,
  사십오: 45,
  오십: 50,
  오십오: 55,
});

export const DAY_PARTS = defineLexicon({
  '오전, 아침, 새벽': DAY_PART.am,
  '낮, 점심': DAY_PART.daytime,
  오후: DAY_PART.pm,
  저녁: DAY_PART.evening,
  밤: DAY_PART.nightFromSix,
});

export const NAMED_HOURS = defineLexicon({ 정오: NOON_HOUR, 자정: MIDNIGHT_HOUR });
