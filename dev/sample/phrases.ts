/** What the sample diary says, in both languages. */
import type { Language } from '@/lib/domain/language';
import type { PictureName } from './pictures';

export type Phrase = Record<Language, string>;

export interface Activity extends Phrase {
  /** Omitted for an all-day entry. */
  startHour?: number;
  endHour?: number;
}

const ANY_DAY_ACTIVITIES: Activity[] = [
  { en: 'Morning run', ko: '아침 달리기', startHour: 7 },
  { en: 'Swim', ko: '수영', startHour: 6.5 },
  { en: 'Call Mum', ko: '엄마께 전화', startHour: 19 },
  { en: 'Evening walk', ko: '저녁 산책', startHour: 20.5 },
  { en: 'Dinner with Jun', ko: '준이랑 저녁', startHour: 18.5, endHour: 20 },
  { en: 'Groceries', ko: '장보기' },
  { en: 'Return library books', ko: '도서관 책 반납' },
  { en: 'Water the plants', ko: '화분 물 주기' },
  { en: 'Post the parcel', ko: '택배 보내기' },
  { en: 'Read a chapter', ko: '책 읽기', startHour: 22 },
];

export const WEEKDAY_ACTIVITIES: Activity[] = [
  ...ANY_DAY_ACTIVITIES,
  { en: 'Team meeting', ko: '팀 회의', startHour: 14, endHour: 15 },
  { en: 'Planning meeting', ko: '기획 회의', startHour: 10, endHour: 11 },
  { en: 'Lunch with Mina', ko: '민아랑 점심', startHour: 12.5 },
  { en: 'Report due', ko: '보고서 마감', startHour: 17 },
  { en: 'Dentist', ko: '치과', startHour: 15.5 },
  { en: 'Bank', ko: '은행', startHour: 11.5 },
  { en: 'Yoga', ko: '요가', startHour: 20, endHour: 21 },
  { en: 'Spanish lesson', ko: '스페인어 수업', startHour: 8 },
  { en: 'Pay the bills', ko: '공과금 내기' },
];

export const WEEKEND_ACTIVITIES: Activity[] = [
  ...ANY_DAY_ACTIVITIES,
  { en: 'Pottery class', ko: '도예 수업', startHour: 14, endHour: 16 },
  { en: 'Brunch at the café', ko: '카페에서 브런치', startHour: 11 },
  { en: 'Exhibition', ko: '전시회', startHour: 16 },
  { en: 'Hike', ko: '북한산 등산', startHour: 8, endHour: 11 },
  { en: 'Film night', ko: '영화 보기', startHour: 21 },
  { en: 'Haircut', ko: '미용실', startHour: 13 },
  { en: 'Big clean', ko: '대청소' },
];

export const MEMOS: Phrase[] = [
  {
    en: 'Planned the Jeju trip with Mina. Three nights, no alarms.',
    ko: '민아랑 제주도 여행을 계획했다. 3박 4일, 알람 없이.',
  },
  {
    en: 'Mum sounded well. She wants the soup recipe back.',
    ko: '엄마 목소리가 밝았다. 반찬통은 언제 돌려줄 거냐고 하신다.',
  },
  {
    en: 'The bowl came out of the kiln lopsided. I like it more that way.',
    ko: '가마에서 나온 그릇이 살짝 기울었다. 그래서 더 마음에 든다.',
  },
  {
    en: 'Got off one stop early and found a tiny bookshop.',
    ko: '한 정거장 먼저 내려 걷다가 작은 책방을 발견했다.',
  },
  {
    en: 'A new leaf on the monstera, still rolled up tight.',
    ko: '몬스테라에 새잎이 났다. 아직 돌돌 말려 있다.',
  },
  {
    en: 'Too many meetings. Keep Thursday morning free next week.',
    ko: '회의가 너무 많았다. 다음 주 목요일 오전은 비워 두자.',
  },
  {
    en: 'Jun told the camping story again and we still laughed.',
    ko: '준이가 캠핑 얘기를 또 했는데 또 웃었다.',
  },
  {
    en: 'Finished the novel on the bus and nearly missed my stop.',
    ko: '버스에서 소설을 끝까지 읽다가 못 내릴 뻔했다.',
  },
  {
    en: 'The cat by the bakery let me say hello at last.',
    ko: '빵집 앞 고양이가 드디어 인사를 받아 주었다.',
  },
  {
    en: 'Book the dentist before the month is out.',
    ko: '이번 달이 가기 전에 치과 예약을 해야겠다.',
  },
];

/** Closing sentences of summaries. They add no event to the day. */
export const REFLECTIONS: Phrase[] = [
  { en: 'A full day, and a good one.', ko: '꽉 찼지만 좋은 하루였다.' },
  { en: 'Nothing was rushed.', ko: '서두르지 않아서 좋았다.' },
  { en: 'Tired in the pleasant way.', ko: '기분 좋게 피곤하다.' },
  { en: 'More days like this, please.', ko: '이런 날이 더 많았으면.' },
  { en: 'It went by quickly.', ko: '하루가 금방 갔다.' },
  { en: 'That was enough for one day.', ko: '오늘은 이만하면 됐다.' },
];

export const CAPTIONS: Record<PictureName, Phrase> = {
  sunset: { en: 'The river on the way home', ko: '집에 오는 길, 한강 노을' },
  coffee: { en: 'The window seat at the café', ko: '카페 창가 자리' },
  snow: { en: 'Nobody had walked here yet', ko: '아무도 밟지 않은 눈' },
  park: { en: 'My favourite tree', ko: '제일 좋아하는 나무' },
  sea: { en: 'One boat, all afternoon', ko: '오후 내내 배 한 척' },
  night: { en: 'The moon from the roof', ko: '옥상에서 본 달' },
  flowers: { en: 'Flowers for no reason', ko: '그냥 산 꽃' },
  books: { en: 'This month’s pile', ko: '이번 달에 읽을 책' },
};

export const MEMORIES = {
  yearAgo: {
    picture: 'snow',
    en: 'A long walk in the snowy woods. Two hot buns on the way back.',
    ko: '눈 쌓인 숲길을 오래 걸었다. 돌아오는 길엔 붕어빵 두 개.',
  },
  monthAgo: {
    picture: 'sea',
    en: 'Took the early train to the sea and did nothing at all.',
    ko: '첫차를 타고 바다에 가서 아무것도 하지 않았다.',
  },
} satisfies Record<string, Phrase & { picture: PictureName }>;
