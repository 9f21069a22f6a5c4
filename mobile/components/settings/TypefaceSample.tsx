/** A few words in one typeface, shown once its font has loaded. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui';
import { FontFamilies } from '@/constants/Type';
import { useTheme } from '@/contexts/ThemeContext';
import { useLoadedTypeface } from '@/hooks/useLoadedTypeface';
import type { Typeface } from '@/schemas/settings';

export function TypefaceSample({ typeface }: { typeface: Typeface }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isLoaded = useLoadedTypeface(typeface) === typeface;
  return (
    <View style={[styles.sheet, { backgroundColor: colors.sheet }]}>
      {isLoaded && (
        <AppText
          variant="entry"
          allowFontScaling={false}
          style={{ fontFamily: FontFamilies[typeface].regular }}
        >
          {t('settings.typefaceSample')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
