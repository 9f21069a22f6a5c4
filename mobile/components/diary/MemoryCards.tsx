/** The cards on Today for the same day one year and one month ago. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Touchable } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { openDay } from '@/hooks/diary/navigation';
import { useMemories } from '@/hooks/diary/useRecords';
import { useFormatDate } from '@/hooks/useFormatDate';
import type { DayKey } from '@/lib/domain/days';
import type { Memory } from '@/lib/domain/diary/memories';
import { formatDayCounts } from './dayCounts';
import { PhotoThumbnail } from './PhotoThumbnail';

function MemoryCard({ kind, preview }: Memory) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { date, text, coverPhoto, entryCount, doneCount } = preview;
  // Without the counts, plans that were never ticked would read as things that happened.
  const hasOnlyPlans = entryCount > 0 && doneCount === 0;

  return (
    <Touchable onPress={() => openDay(date)}>
      <Card hasRibbon style={styles.card}>
        {coverPhoto && <PhotoThumbnail photo={coverPhoto} />}
        <View style={styles.content}>
          <View style={styles.heading}>
            <AppText variant="label">{t(`diary.memories.${kind}`)}</AppText>
            <AppText variant="hint" color="faded">
              {formatDate(date, 'yearMonthDay')}
            </AppText>
          </View>
          {text !== '' && (
            <AppText variant="excerpt" numberOfLines={3}>
              {text}
            </AppText>
          )}
          {(text === '' || hasOnlyPlans) && (
            <AppText variant="hint" color="faded">
              {formatDayCounts(preview, t)}
            </AppText>
          )}
        </View>
      </Card>
    </Touchable>
  );
}

export function MemoryCards({ today }: { today: DayKey }) {
  const { data: memories = [] } = useMemories(today);
  if (memories.length === 0) return null;
  return (
    <View style={styles.cards}>
      {memories.map((memory) => (
        <MemoryCard key={memory.kind} {...memory} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: Spacing.md, marginTop: Spacing.side },
  card: { flexDirection: 'row', alignItems: 'center', gap: Spacing.lg },
  content: { flex: 1, gap: 6 },
  // The padding keeps the heading clear of the ribbon.
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: Spacing.sm,
    paddingRight: Spacing.xl,
  },
});
