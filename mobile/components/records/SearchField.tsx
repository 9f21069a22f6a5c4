/** The search line, with the number of results and a button that clears it. */
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlainInput } from '@/components/form';
import { AppText, Icon, IconButton, Rule } from '@/components/ui';
import { IconSizes, Sizes, Spacing } from '@/constants/Layout';
import { MAX_SEARCH_LENGTH } from '@/lib/domain/diary/limits';

interface SearchFieldProps {
  value: string;
  hitCount: number;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, hitCount, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.line}>
        <Icon icon={Search} />
        <PlainInput
          role="searchbox"
          label={t('records.search.label')}
          placeholder={t('records.search.placeholder')}
          value={value}
          onChangeText={onChangeText}
          maxLength={MAX_SEARCH_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        {hitCount > 0 && (
          <AppText aria-live="polite" variant="note" color="faded">
            {t('records.search.hitCount', { count: hitCount })}
          </AppText>
        )}
        {value !== '' && (
          <IconButton
            icon={X}
            size="row"
            color="faded"
            label={t('records.search.clear')}
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )}
      </View>
      <Rule color="ink" />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: Sizes.row, flexDirection: 'row', alignItems: 'center', gap: Spacing.md + 2 },
  input: { flex: 1 },
  // The touch area reaches into the gaps, so that the cross lines up with the page's edge.
  clear: { marginHorizontal: (IconSizes.row - Sizes.touch) / 2 },
});
