/** The text that the system shows for the app: its name, permission prompts and widget labels. */
import type { Language } from '@/lib/domain/language';

const en = {
  ios: {
    CFBundleDisplayName: 'Galpi',
    NSCameraUsageDescription: 'Galpi uses the camera to scan a room’s invite code.',
    NSPhotoLibraryUsageDescription:
      'Galpi keeps the photos you choose in your diary. They stay on this phone.',
  },
  android: {
    app_name: 'Galpi',
    widget_today_label: 'Today',
    widget_today_summary: 'Today’s plans, with the month beside them.',
    widget_month_label: 'Today and this month',
    widget_month_summary: 'Today’s plans and this month’s calendar.',
  },
};

const ko: typeof en = {
  ios: {
    CFBundleDisplayName: '갈피',
    NSCameraUsageDescription: '초대 QR 코드를 스캔할 때 카메라를 사용해요.',
    NSPhotoLibraryUsageDescription: '고른 사진을 일기에 담아요. 사진은 이 휴대폰에만 남아요.',
  },
  android: {
    app_name: '갈피',
    widget_today_label: '오늘',
    widget_today_summary: '오늘 일정과 작은 달력을 나란히 보여 줘요.',
    widget_month_label: '오늘과 이번 달',
    widget_month_summary: '오늘 일정과 이번 달 달력을 한눈에 보여 줘요.',
  },
};

export const NATIVE_LOCALES = { en, ko } satisfies Record<Language, typeof en>;
