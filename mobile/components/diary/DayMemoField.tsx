/** The memo at the foot of a day's page. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { QueryFallback } from '@/components/feedback';
import { Card, SectionLabel } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useDayMemo } from '@/hooks/diary/useDayMemo';
import type { DayKey } from '@/lib/domain/days';
import { MAX_MEMO_LENGTH } from '@/lib/domain/diary/limits';
import { AutosavedInput } from './AutosavedInput';

export function DayMemoField({ date }: { date: DayKey }) {
  const { t } = useTranslation();
  const { query, saveMemo } = useDayMemo(date);

  // A failed refetch keeps `data`, so it never removes a field that is being typed in.
  if (query.data === undefined) return <QueryFallback query={query} />;
  return (
    <View>
      <SectionLabel>{t('diary.memo.title')}</SectionLabel>
      <Card style={styles.card}>
        <AutosavedInput
          key={date}
          label={t('diary.memo.title')}
          placeholder={t('diary.memo.placeholder')}
          storedText={query.data}
          saveText={saveMemo}
          maxLength={MAX_MEMO_LENGTH}
          scrollEnabled={false}
          style={styles.input}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: Spacing.lg, paddingBottom: Spacing.md },
  input: { minHeight: 84, lineHeight: 28 },
});
