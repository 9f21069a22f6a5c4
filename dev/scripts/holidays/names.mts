/** Each holiday's name in English and Korean. An unknown name stops the script. */
import type { DayKey } from '@/lib/domain/days';
import type { HolidayCountry, HolidayName } from '@/lib/domain/holidays/countries';

export interface DatedHoliday {
  date: DayKey;
  name: HolidayName;
}

const SUBSTITUTE_NAME = { en: 'Substitute holiday', ko: '대체공휴일' };

/** The first pattern that matches a gazetted name applies. */
const GAZETTED_NAMES: [RegExp, HolidayName][] = [
  [/^대체공휴일/, SUBSTITUTE_NAME],
  [/대통령선거/, { en: 'Presidential election', ko: '대통령 선거' }],
  [/국회의원선거/, { en: 'General election', ko: '국회의원 선거' }],
  [/지방선거/, { en: 'Local elections', ko: '지방선거' }],
  [/^임시공휴일/, { en: 'Temporary holiday', ko: '임시공휴일' }],
  [/^1월 1일/, { en: 'New Year’s Day', ko: '신정' }],
  [/^설날/, { en: 'Seollal', ko: '설날' }],
  [/^3ㆍ1절/, { en: 'Independence Movement Day', ko: '삼일절' }],
  [/^노동절/, { en: 'Labour Day', ko: '노동절' }],
  [/^어린이날/, { en: 'Children’s Day', ko: '어린이날' }],
  [/^부처님/, { en: 'Buddha’s Birthday', ko: '부처님오신날' }],
  [/^현충일/, { en: 'Memorial Day', ko: '현충일' }],
  [/^제헌절/, { en: 'Constitution Day', ko: '제헌절' }],
  [/^광복절/, { en: 'Liberation Day', ko: '광복절' }],
  [/^추석/, { en: 'Chuseok', ko: '추석' }],
  [/^개천절/, { en: 'National Foundation Day', ko: '개천절' }],
  [/^한글날/, { en: 'Hangul Day', ko: '한글날' }],
  [/^기독탄신일/, { en: 'Christmas Day', ko: '성탄절' }],
];

/** Where a country's own English name differs from the one in date-holidays. */
const ENGLISH_OVERRIDES: Partial<Record<HolidayCountry, Record<string, string>>> = {
  DE: { 'National Holiday': 'German Unity Day', 'Boxing Day': 'Second Day of Christmas' },
  NZ: { 'ANZAC Day': 'Anzac Day' },
  US: { 'Labour Day': 'Labor Day' },
};

const KOREAN_NAMES: Record<string, string> = {
  'All Saints’ Day': '만성절',
  'Anzac Day': '안작 데이',
  'Armistice Day': '휴전 기념일',
  'Ascension Day': '예수 승천일',
  Assumption: '성모 승천일',
  'Australia Day': '호주의 날',
  'Autumnal Equinox Day': '추분의 날',
  'Bastille Day': '혁명 기념일',
  'Boxing Day': '박싱 데이',
  'Canada Day': '캐나다의 날',
  'Children’s Day': '어린이날',
  'Christmas Day': '성탄절',
  'Citizens’ Holiday': '국민의 휴일',
  'Columbus Day': '콜럼버스의 날',
  'Coming of Age Day': '성인의 날',
  'Constitution Day': '헌법 기념일',
  'Culture Day': '문화의 날',
  'Day after New Year’s Day': '새해 연휴',
  'Early May bank holiday': '5월 초 공휴일',
  'Early May bank holiday (VE day)': '유럽 전승 기념일',
  'Easter Monday': '부활절 월요일',
  'Easter Saturday': '부활절 토요일',
  'Easter Sunday': '부활절',
  'Emperor’s Birthday': '일왕 탄생일',
  'Foundation Day': '건국 기념일',
  'German Unity Day': '독일 통일의 날',
  'Good Friday': '성금요일',
  'Greenery Day': '녹색의 날',
  'Independence Day': '독립 기념일',
  Juneteenth: '노예 해방 기념일',
  'King Charles III’s Coronation': '찰스 3세 대관식',
  'King’s Birthday': '국왕 탄생일',
  'Labor Day': '노동절',
  'Labor Thanksgiving Day': '근로 감사의 날',
  'Labour Day': '노동절',
  'Marine Day': '바다의 날',
  'Martin Luther King Jr. Day': '마틴 루서 킹의 날',
  Matariki: '마타리키',
  'Memorial Day': '메모리얼 데이',
  'Mountain Day': '산의 날',
  'National Day of Mourning for Queen Elizabeth II': '엘리자베스 2세 추모일',
  'New Year’s Day': '새해 첫날',
  'Queen Elizabeth’s Funeral Day': '엘리자베스 2세 국장일',
  'Queen’s Birthday': '여왕 탄생일',
  'Queen’s Platinum Jubilee': '여왕 즉위 70주년',
  'Respect-for-the-Aged Day': '경로의 날',
  'Second Day of Christmas': '성탄절 연휴',
  'Showa Day': '쇼와의 날',
  'Sports Day': '스포츠의 날',
  'Spring bank holiday': '봄 공휴일',
  'Spring Equinox Day': '춘분의 날',
  'Summer bank holiday': '여름 공휴일',
  'Thanksgiving Day': '추수감사절',
  'Veterans Day': '재향군인의 날',
  'Victory Day': '전승 기념일',
  'Waitangi Day': '와이탕이 데이',
  'Washington’s Birthday': '대통령의 날',
  'Whit Monday': '성령 강림절 월요일',
};

export function translateGazettedName(gazettedName: string): HolidayName {
  const match = GAZETTED_NAMES.find(([pattern]) => pattern.test(gazettedName));
  if (!match) throw new Error(`GAZETTED_NAMES has no pattern for "${gazettedName}"`);
  return match[1];
}

/** `sourceName` is the English name in date-holidays. */
export function translateHolidayName(country: HolidayCountry, sourceName: string): HolidayName {
  if (sourceName.endsWith('(substitute day)')) return SUBSTITUTE_NAME;
  const en = ENGLISH_OVERRIDES[country]?.[sourceName] ?? sourceName;
  const ko = KOREAN_NAMES[en];
  if (ko === undefined) throw new Error(`KOREAN_NAMES has no entry for "${en}" (${country})`);
  return { en, ko };
}
