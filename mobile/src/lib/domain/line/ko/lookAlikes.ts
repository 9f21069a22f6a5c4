/** Korean words that resemble a date, a time or a particle, and stay in the title. */
import { anyOf, anyWord, regex } from '@/lib/domain/line/patterns';

/** Words that start with a whole date or time word. */
export const LOOK_ALIKE_WORDS = `오늘의, 내일의, 어제의, 어제오늘, 내일배움, 내일채움,
  그제야, 그제서야, 모레노, 금일봉, 낼름, 정오표, 자정작용, 자정능력, 한시적, 한시름, 한시라도,
  한시바삐, 세시풍속, 세시봉, 열시미`;

/** Words whose first syllable would otherwise be read as a suffix when no space precedes them. */
export const SUFFIX_LOOK_ALIKE = anyWord(`시간, 시즌, 시리즈, 시험,
  반납, 반찬, 반품, 반차, 반려, 반상회, 반지, 반장, 반포, 반도체, 반복, 반죽, 반팔, 반바지, 반값,
  반환, 반성, 반응, 반드시, 반신욕, 반창고, 반창회, 반송, 반입, 반배정, 반나절, 반영구,
  후배, 후기, 후원, 후보, 후식, 후문, 후반, 후드, 후속, 후불, 후추, 후라이, 후쿠오카,
  뒤풀이, 뒤뜰, 뒤집, 뒤쪽, 뒤편, 뒤처리,
  에어컨, 에어콘, 에어팟, 에어로빅, 에어비앤비, 에어프라이, 에어부산, 에어서울, 에어쇼, 에버랜드,
  에너지, 에세이, 에센스, 에스테틱, 에스프레소, 에코, 에러, 에디터, 에이전, 에피소드, 에펠, 에듀,
  사이클, 사이트, 사이즈, 사이다, 사이버, 사이드, 사이판`);

/** Words that follow a true suffix although the two together start a look-alike: `3시반장보기`. */
export const WORD_AFTER_SUFFIX = anyOf(
  '간식(?![사당])',
  anyWord(`간담회, 장보기, 장례, 차량, 지하철, 입학, 입금, 입국, 성당, 성수, 송년회, 송금, 복싱, 포장,
    기차, 기상, 보고, 문자, 식사, 반납, 반찬, 반품, 불끄기, 코딩`),
);

/** Counters that are also ordinary words, so they count only when joined to the number. */
export const JOINED_COUNTER = anyWord(`장, 회, 차, 과, 강, 화, 편, 절, 부, 반, 조, 팀, 대, 세, 일,
  월, 년, 달, 박, 주, 초, 도, 점, 등, 위, 급, 단, 동, 인, 병, 잔, 캔, 컵, 통, 판, 알, 정, 끼, 곡, 벌,
  줄, 칸, 평, 배, 건, 곳, 매, 봉, 팩, 승, 패, 만, 천, 백, 억, 문제, 문항, 학년, 학기, 교시, 챕터, 박스,
  상자, 그릇, 바퀴, 켤레, 송이, 조각, 군데, 가지, 사람, 자리, 프로, 스푼, 큰술, 방울, 레벨, 라운드`);

/** Counters that also count after a space. */
export const SPACED_COUNTER = anyWord(`명, 개, 개월, 권, 쪽, 번, 번지, 호, 호선, 층, 살, 원, 만원,
  천원, 분, 시간, 페이지, 인분, 마리, 세트, 단원, 킬로, 퍼센트, 승, 패, 승리, 패배, 으로, 로`);

/** Words whose first syllable is a counter, as in `2~4회의`. */
export const COUNTER_LOOK_ALIKE = anyWord(`회의, 회식, 회사, 세미나, 세차, 장보기, 병원, 과외, 과제,
  강의, 강연, 대청소, 도서관, 동아리, 등산, 인터뷰, 점심, 점검, 통화, 개발, 조깅, 화상, 단수, 정전,
  주간, 배드민턴, 봉사, 알바, 프로젝트`);

/** Words before a number that make it an index or a score. */
export const NUMBER_LABEL =
  anyWord(`페이지, 문제, 예제, 단어, 챕터, 단원, 버전, 레벨, 시즌, 스테이지,
  사이즈, 번호, 좌석, 게이트, 승강장, 버스, 스코어, 점수`);

/** The end of a street or district name, before a lot number such as `12-3`. */
export const ADDRESS_LABEL = anyOf(
  regex`[가-힣]{2}(?<![운활이노])동`,
  regex`[가-힣]{2}(?<!으|대학|을지|충무)로`,
  regex`\d(?:번?길|가)`,
);

/** Words before `3:16` or `3/5` that make it a verse, a ratio or a score. */
export const RATIO_LABEL = anyWord(
  '복음, 창세기, 시편, 잠언, 로마서, 비율, 스코어, 점수, 평점, 별점',
);

export const FRACTION_UNIT = anyWord(`컵, 개, 쪽, 통, 알, 모, 스푼, 큰술, 작은술, 조각, 포기, 마리,
  분기, 지점, 정도, 만큼, 씩, 가격, 크기`);

/** Suffixes that make `3일` a number of days, when joined to it. */
export const JOINED_DAY_COUNT_SUFFIX = anyWord(
  '간, 차, 치, 분, 장, 권, 제, 씩, 만, 전, 내, 용, 상',
);

/** Words that make `3일` a number of days, also after a space. */
export const DAY_COUNT_WORD =
  anyWord(`동안, 째, 짜리, 마다, 만에, 연속, 이내, 안에, 이상, 정도, 내내,
  간격, 남음, 남았다, 걸림, 소요, 무료 체험, 챌린지, 에 한 번`);

/** Bound nouns and endings that follow 낼 as a form of the verb 내다. */
export const VERB_ENDING = anyWord('것, 거, 거야, 때, 게, 까, 래, 지, 듯, 뻔, 예정, 차례, 필요');

/** What is paid or handed in, before or after 낼 as a verb. */
export const VERB_OBJECT =
  anyWord(`돈, 세금, 회비, 월세, 요금, 관리비, 등록금, 축의금, 벌금, 공과금,
  서류, 과제, 숙제, 자료, 보고서, 원서, 사진`);

/** Words that start with a morning or evening word and say nothing about the hour. */
export const HINT_LOOK_ALIKE =
  anyWord(`술래, 술술, 술빵, 술값, 기상청, 기상 예보, 기상 특보, 기상학,
  아침고요, 밤 줍기, 밤 따기, 밤 까기, 밤 삶기, 밤 사기`);
