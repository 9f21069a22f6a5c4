/** The type scale. Each weight is a family of its own, because Android does not pick one by weight. */
import type { TextStyle } from 'react-native';
import type { Typeface } from '@/schemas/settings';

export const FontFamilies = {
  serifA: { regular: 'GowunBatang_400Regular', bold: 'GowunBatang_700Bold' },
  serifB: { regular: 'NanumMyeongjo_400Regular', bold: 'NanumMyeongjo_700Bold' },
  sans: { regular: 'Pretendard-Regular', medium: 'Pretendard-Medium', bold: 'Pretendard-SemiBold' },
} as const;

function defineStyle(fontFamily: string, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize, lineHeight } satisfies TextStyle;
}

/** Headings and the owner's own words use `typeface`; labels always use the sans face. */
export function buildTypeScale(typeface: Typeface) {
  const chosen = FontFamilies[typeface];
  const { sans } = FontFamilies;
  return {
    display: defineStyle(chosen.regular, 36, 44),
    title: defineStyle(chosen.regular, 24, 32),
    prose: defineStyle(chosen.regular, 20, 36),
    heading: defineStyle(chosen.bold, 19, 26),
    entry: defineStyle(chosen.regular, 17, 24),
    excerpt: defineStyle(chosen.regular, 15, 24),
    code: defineStyle(sans.medium, 20, 28),
    button: defineStyle(sans.bold, 15, 20),
    body: defineStyle(sans.regular, 15, 22),
    label: defineStyle(sans.medium, 13, 19),
    note: defineStyle(sans.regular, 13, 19),
    hint: defineStyle(sans.regular, 12, 16),
    tab: defineStyle(sans.medium, 11, 14),
    cell: defineStyle(sans.medium, 10, 15),
  };
}

export type TypeScale = ReturnType<typeof buildTypeScale>;
export type TextVariant = keyof TypeScale;
