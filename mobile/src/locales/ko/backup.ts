/** Export, restore and delete-all. */
import type { backup as english } from '@/locales/en/backup';
import type { Translation } from '@/locales/translation';

export const backup: Translation<typeof english> = {
  title: '백업',
  row: { value: '내보내기·복원', lastExport: '마지막 내보내기 {{date}}' },
  kinds: {
    entries: '일정',
    photos: '사진',
    summaries: '하루 요약',
    memos: '메모',
    retrospectives: '월간 회고',
  },
  overview: {
    lastExport: '마지막 내보내기',
    neverExported: '아직 백업이 없어요',
    onlyCopy:
      '갈피는 클라우드에 아무것도 저장하지 않아요. 백업이 있어야 기록을 되찾거나 새 휴대폰으로 옮길 수 있어요.',
    contents: '백업에 담기는 기록',
    noSecrets:
      '설정과 늘 바쁜 시간도 함께 담겨요. 키는 담지 않아서 AI 키와 함께 보기의 방은 백업되지 않아요.',
  },
  progress: {
    starting: '준비하고 있어요',
    photos: '사진 {{totalCount, number}}장 중 {{completedCount, number}}장',
  },
  unchanged: '바뀐 것은 없어요. 이 휴대폰의 기록은 그대로예요.',
  export: {
    start: '백업 내보내기',
    runningTitle: '기록을 담고 있어요',
    runningBody: '갈피를 열어 둔 채 기다려 주세요. 사진이 많으면 몇 분 걸려요.',
    readyTitle: '백업 파일을 만들었어요',
    readyBody:
      '이 휴대폰이 아닌 곳에 보관해 주세요. 저장됐는지는 갈피가 알 수 없으니 파일이 잘 있는지 꼭 확인해 주세요.',
    notEncrypted: '파일에는 암호가 없어요. 파일을 가진 사람은 누구나 기록을 읽을 수 있어요.',
    missingPhotos_other:
      '사진 {{count, number}}장은 이 휴대폰에서 읽을 수 없어 담지 못했어요. 나머지는 모두 담았어요.',
    contents: '담긴 기록',
    shareAgain: '다시 저장하거나 보내기',
    shareFailed: '공유 창이 열리지 않아 아직 저장되지 않았어요. 아래에서 다시 시도해 주세요.',
    failedTitle: '백업을 만들지 못했어요',
    storageFailed:
      '파일을 쓰지 못했어요. 사진 용량만큼 남은 공간이 필요해요. 공간을 비우고 다시 시도해 주세요.',
  },
  import: {
    start: '백업에서 복원하기',
    pickerFailed: '파일 선택 창을 열지 못했어요. 바뀐 것은 없어요. 다시 시도해 주세요.',
    checkingTitle: '백업을 확인하고 있어요',
    checkingBody:
      '기록과 사진을 모두 확인할 때까지 갈피를 열어 두세요. 복원을 누르기 전에는 아무것도 바뀌지 않아요.',
    failedTitle: '이 파일은 복원할 수 없어요',
    storageFailed:
      '압축을 풀지 못했어요. 파일 크기의 두 배쯤 남은 공간이 필요해요. 공간을 비우고 다시 시도해 주세요.',
    pickAgain: '파일 다시 고르기',
    doneTitle: '기록을 되찾았어요',
    doneBody: '백업에 담긴 기록과 설정을 이 휴대폰에 모두 복원했어요.',
    roomsPaused:
      '공유는 잠시 멈췄어요. 다시 공유하려면 함께 보기에서 방마다 보낼 내용을 확인해 주세요.',
    contents: '복원한 기록',
    openToday: '오늘로 가기',
  },
  review: {
    restore: {
      title: '이 백업을 복원할까요?',
      body: '{{date}} {{time}}에 만든 백업이에요. 설정과 늘 바쁜 시간도 백업의 내용으로 바뀌어요.',
      confirm: '복원하기',
    },
    replace: {
      title: '지금 기록을 백업으로 바꿀까요?',
      body: '이 휴대폰의 기록과 설정이 모두 {{date}} {{time}}에 만든 백업으로 바뀌어요. 되돌릴 수 없어요.',
      confirm: '덮어쓰고 복원하기',
    },
    currentColumn: '이 휴대폰',
    backupColumn: '백업',
    row: '{{kind}}: 이 휴대폰 {{current}}개, 백업 {{backup}}개',
    newerEntries_other:
      '이 백업 뒤에 쓰거나 고친 일정이 {{count, number}}개 있어요. 그 내용은 사라져요.',
    missingPhotos_other: '사진 {{count, number}}장은 백업을 만들 때 읽을 수 없어 담기지 않았어요.',
    roomsWillPause: '참여한 방은 그대로지만, 다시 확인할 때까지 공유는 멈춰요.',
    commitFailed:
      '복원하지 못했어요. 지금 기록은 그대로예요. 휴대폰의 남은 공간을 확인하고 다시 시도해 주세요.',
  },
  problems: {
    unreadable:
      '파일을 가져오지 못했어요. 휴대폰의 남은 공간을 확인해 주세요. 클라우드에 있는 파일이라면 먼저 휴대폰에 내려받아 주세요.',
    notZip:
      'zip 파일이 아니에요. 갈피에서 내보낸 파일을 골라 주세요. 이름이 “galpi-backup”으로 시작해요.',
    truncated:
      '파일이 중간에 잘려 있어요. 내려받거나 복사하다 멈춘 것 같아요. 파일을 다시 받아서 시도해 주세요.',
    corruptDirectory: '압축 파일의 목록이 손상됐어요. 다른 사본으로 시도해 주세요.',
    corruptFile: '압축 파일 안의 “{{fileName}}” 파일이 손상됐어요. 다른 사본으로 시도해 주세요.',
    encrypted: '암호가 걸린 압축 파일이에요. 압축을 푼 뒤 암호 없이 다시 압축해 주세요.',
    unsupportedCompression:
      '갈피가 읽을 수 없는 방식으로 압축됐어요. 원본 백업을 쓰거나 표준 방식(Deflate)으로 다시 압축해 주세요.',
    notBackup:
      '갈피의 data.json이 없어서 백업 파일이 아니에요. 이 안에 백업 zip이 들어 있다면 먼저 압축을 풀어 주세요.',
    multipleBackups: 'data.json이 두 개 이상 들어 있어요. 복원할 백업 하나만 압축해 주세요.',
    unsafeName:
      '폴더 바깥을 가리키는 파일(“{{fileName}}”)이 들어 있어요. 갈피의 백업에는 이런 파일이 없어요. 원본 백업을 골라 주세요.',
    missingPhoto: '압축 파일에 “{{fileName}}” 사진이 빠져 있어요. 다른 사본으로 시도해 주세요.',
    newerSchema:
      '더 새로운 버전의 갈피에서 만든 백업이에요. 갈피를 업데이트한 뒤 다시 시도해 주세요.',
    invalidJson:
      'data.json이 올바른 UTF-8 JSON이 아니에요. 파일을 고쳤다면 원본 백업을 골라 주세요.',
    invalidField:
      'data.json의 “{{fieldPath}}” 값이 없거나 올바르지 않아요. 파일을 고쳤다면 원본 백업을 골라 주세요.',
    duplicateField:
      'data.json의 “{{fieldPath}}” 값이 앞의 기록과 겹쳐요. 파일을 고쳤다면 원본 백업을 골라 주세요.',
    tooManyItems: '기록이나 파일 수가 갈피의 한도({{maxCount, number}}개)를 넘어요.',
    tooLarge: '백업의 일부가 갈피의 크기 한도({{maxSize}})를 넘어요.',
  },
  deleteAll: {
    row: '모든 데이터 삭제',
    title: '모든 데이터를 삭제할까요?',
    body: '일정, 사진, 요약, 메모, 회고와 설정, 키, 알림이 이 휴대폰에서 모두 지워지고, 참여한 방에서도 나가요. 되돌릴 수 없어요.',
    noBackup: '내보낸 백업이 없어서 삭제하면 되찾을 수 없어요.',
    lastBackup: '마지막으로 내보낸 날: {{date}}',
    exportFirst: '먼저 백업 내보내기',
    confirm: '모두 삭제',
    failed: '일부 데이터를 삭제하지 못했어요. 다시 시도해 주세요.',
    done: '모든 데이터를 삭제했어요.',
    unreached: {
      title_other: '방 {{count}}곳에 연결하지 못했어요',
      body: '이 휴대폰에서는 {{roomNames}} 방을 나왔지만, 공유한 내용은 아직 방에 있어요. 그래도 삭제하면 그 내용은 최대 {{dayCount}}일 동안 남아요. 내 기록은 아직 삭제하지 않았어요.',
      retry: '다시 시도',
      confirm: '그래도 삭제',
    },
  },
};
