/** The AI key screen, and the causes of a failed request. */
import type { ai as english } from '@/locales/en/ai';
import type { Translation } from '@/locales/translation';

export const ai: Translation<typeof english> = {
  title: 'AI 키',
  hint: '없어도 요약할 수 있어요.',
  notSet: '등록 안 함',
  heading: '더 자연스러운 문장',
  introduction:
    '요약은 키가 없어도 쓸 수 있어요. 내 Gemini나 Claude 키를 등록하면 같은 내용을 더 매끄럽게 다듬어 줘요.',
  provider: 'AI 서비스',
  key: 'API 키',
  keyPlaceholder: '키를 붙여 넣어 주세요',
  keySource: {
    gemini: '키는 Google AI Studio에서 만들 수 있어요. Google의 약관과 요금이 적용돼요.',
    claude: '키는 Claude Console에서 만들 수 있어요. Anthropic의 약관과 요금이 적용돼요.',
  },
  test: '키 확인',
  testPassed: '사용할 수 있는 키예요.',
  testFailed: '저장된 키를 읽지 못했어요. 키를 바꾼 뒤 다시 시도해 주세요.',
  replace: '키 바꾸기',
  remove: {
    action: '키 삭제',
    title: '키를 삭제할까요?',
    body: '이 휴대폰에서 키가 지워져요. 저장한 요약은 그대로 남고, 새 요약은 휴대폰 안에서 써요.',
    confirm: '삭제',
  },
  disclosure: {
    title: '보내는 내용',
    sent: '마친 일의 제목과 시간, 사진 수',
    sentHint: '요약이나 회고를 쓸 때만 보내요',
    neverSent: '사진, 사진 설명, 메모, 마치지 않은 일',
    neverSentHint: '보내지 않아요',
    storage: '키는 이 휴대폰의 보안 저장소에 두고, 키를 발급한 서비스에만 보내요.',
  },
  errors: {
    keyRequired: '먼저 키를 붙여 넣어 주세요.',
    keyMalformed: '키가 아닌 것 같아요. 다른 글자 없이 키만 다시 복사해 주세요.',
    wrongProvider: '다른 서비스의 키라서 {{provider}}에 보내지 않아요.',
  },
  fallback: '{{cause}} 대신 기본 문장으로 저장했어요.',
  failures: {
    invalidKey: '{{provider}} 키가 맞지 않아요. 빠짐없이 복사했는지 확인해 주세요.',
    accessDenied: '{{provider}}가 사용을 허용하지 않았어요. 결제 정보와 지역을 확인해 주세요.',
    rateLimited: '{{provider}} 사용 한도에 도달했어요. 나중에 다시 시도해 주세요.',
    modelUnavailable: '이 키로 쓸 수 있는 {{provider}} 모델이 없어요.',
    serverError: '{{provider}}에 문제가 생겼어요. 나중에 다시 시도해 주세요.',
    refused: '{{provider}}가 답변을 거절했어요.',
    truncated: '{{provider}}의 답변이 중간에 끊겼어요.',
    emptyAnswer: '{{provider}}의 답변이 비어 있어요.',
    invalidResponse: '{{provider}}의 답변을 읽을 수 없어요.',
    network: '{{provider}}에 연결하지 못했어요. 인터넷 연결을 확인해 주세요.',
    timeout: '{{provider}}가 10초 안에 답하지 않았어요.',
    unsupportedTime: '{{provider}}가 기록에 없는 시간을 적었어요.',
    unsupportedCount: '{{provider}}가 기록에 없는 숫자를 적었어요.',
  },
};
