/** The Settings tab and About. */
import type { settings as english } from '@/locales/en/settings';
import type { Translation } from '@/locales/translation';

export const settings: Translation<typeof english> = {
  paperTone: '종이 색',
  tones: { cream: '크림', sepia: '세피아', grey: '회색', night: '밤' },
  typeface: '글꼴',
  typefaces: { serifA: '고운바탕', serifB: '나눔명조', sans: '프리텐다드' },
  typefaceSample: '고요한 날',
  summaryTime: '하루 요약 시간',
  summaryTimeHint: '이 시간부터 오늘 화면에 “하루 마무리” 카드가 보여요.',
  yourData: '내 데이터',
  about: {
    title: '앱 정보',
    version: '버전 {{version}}',
    onPhone: {
      title: '기록은 이 휴대폰에만 있어요',
      body: '일정, 사진, 요약, 메모는 여기에만 저장돼요. 계정도, 클라우드 사본도, 광고와 추적도 없어요. 개발자도 볼 수 없어요.',
    },
    disclosuresLabel: '내가 선택할 때만 나가는 정보',
    disclosures: {
      rooms: {
        title: '함께 보기',
        body: '내 이름과 미리 확인한 바쁜 시간을 휴대폰에서 암호화해 보내요. 제목은 연인 방에만 보내요.',
      },
      ai: {
        title: '내 AI 키',
        body: '마친 일의 제목과 시간, 기록 개수를 내가 고른 AI 서비스로 보내요. 사진과 메모는 보내지 않아요.',
      },
      backup: {
        title: '내보낸 백업',
        body: '내가 저장한 곳으로만 가요. 새 휴대폰으로 기록을 옮기는 유일한 방법이에요.',
      },
    },
  },
  licenses: {
    title: '라이선스',
    libraries: '오픈소스 라이브러리',
    holidayData: '공휴일 데이터',
    holidayCredit:
      '한국 외 공휴일은 date-holidays(github.com/commenthol/date-holidays)의 자료를 가공한 것으로, 같은 CC BY-SA 4.0 라이선스를 따라요.',
  },
};
