/** Share Preview's rows, by day, in a virtualised list. */
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { AppText, Rule } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useToday } from '@/hooks/useClock';
import { SHARED_DAY_COUNT } from '@/lib/domain/rooms/room';
import type { PreviewDay, SharePreview } from '@/lib/domain/rooms/sharePreview';
import { PreviewRowSwitch } from './PreviewRowSwitch';

/** In viewport heights. The default of 21 would keep some 200 rows mounted. */
const RENDER_WINDOW_SIZE = 7;

interface PreviewListProps {
  preview: SharePreview;
  pendingRowIds: readonly string[];
  header: ReactElement;
  onRowChange: (rowId: string, isShared: boolean) => void;
}

function flattenDays(days: readonly PreviewDay[]) {
  return days.flatMap(({ date, rows }) =>
    rows.map((row, index) => ({
      row,
      date,
      isFirstOfDay: index === 0,
      isLastOfDay: index === rows.length - 1,
    })),
  );
}

function LaterHeading() {
  const { t } = useTranslation();
  return (
    <View style={styles.laterHeading}>
      <AppText role="heading" variant="heading">
        {t('rooms.preview.later')}
      </AppText>
      <AppText variant="note" color="faded" style={styles.laterHint}>
        {t('rooms.preview.laterHint', { dayCount: SHARED_DAY_COUNT })}
      </AppText>
      <Rule />
    </View>
  );
}

export function PreviewList({ preview, pendingRowIds, header, onRowChange }: PreviewListProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { days, laterDays } = preview;
  const items = useMemo(() => flattenDays([...days, ...laterDays]), [days, laterDays]);
  const firstLaterRow = laterDays[0]?.rows[0];
  return (
    <FlatList
      data={items}
      keyExtractor={({ row }) => row.id}
      renderItem={({ item }) => (
        <>
          {item.row === firstLaterRow && <LaterHeading />}
          <PreviewRowSwitch
            {...item}
            isToday={item.date === today}
            isPending={pendingRowIds.includes(item.row.id)}
            onChange={onRowChange}
          />
        </>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <AppText variant="note" color="faded" style={styles.footnote}>
          {t('rooms.preview.futureEntries')}
        </AppText>
      }
      windowSize={RENDER_WINDOW_SIZE}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: Spacing.side },
  laterHeading: { paddingTop: Spacing.side },
  laterHint: { marginBottom: Spacing.sm },
  footnote: { paddingTop: Spacing.md, paddingBottom: Spacing.xs },
});
