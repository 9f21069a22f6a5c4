/** The holiday country setting. Holiday names are in the data files. */
import type { holidays as english } from '@/locales/en/holidays';
import type { Translation } from '@/locales/translation';

export const holidays: Translation<typeof english> = {
  country: '공휴일 국가',
  auto: '{{country}} (자동)',
  none: '표시 안 함',
  countries: {
    AU: '호주',
    CA: '캐나다',
    DE: '독일',
    FR: '프랑스',
    GB: '영국',
    JP: '일본',
    KR: '대한민국',
    NZ: '뉴질랜드',
    US: '미국',
  },
};
