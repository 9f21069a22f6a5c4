/** The bundled font files of each typeface, by family name. */
import { GowunBatang_400Regular } from '@expo-google-fonts/gowun-batang/400Regular';
import { GowunBatang_700Bold } from '@expo-google-fonts/gowun-batang/700Bold';
import { NanumMyeongjo_400Regular } from '@expo-google-fonts/nanum-myeongjo/400Regular';
import { NanumMyeongjo_700Bold } from '@expo-google-fonts/nanum-myeongjo/700Bold';
import pretendardMedium from 'pretendard/dist/public/static/Pretendard-Medium.otf';
import pretendardRegular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import pretendardSemiBold from 'pretendard/dist/public/static/Pretendard-SemiBold.otf';
import type { Typeface } from '@/schemas/settings';
import { FontFamilies } from './Type';

const { serifA, serifB, sans } = FontFamilies;

export const FontFiles: Record<Typeface, Record<string, number>> = {
  serifA: { [serifA.regular]: GowunBatang_400Regular, [serifA.bold]: GowunBatang_700Bold },
  serifB: { [serifB.regular]: NanumMyeongjo_400Regular, [serifB.bold]: NanumMyeongjo_700Bold },
  sans: {
    [sans.regular]: pretendardRegular,
    [sans.medium]: pretendardMedium,
    [sans.bold]: pretendardSemiBold,
  },
};
