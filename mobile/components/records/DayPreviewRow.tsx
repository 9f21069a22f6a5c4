/** One day in Records: a passage, what the day holds, and its first photo. */
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatDayCounts, PhotoThumbnail } from '@/components/diary';
import { AppText } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import { useDayPreview } from '@/hooks/diary/useRecords';
import type { DayKey, DayRange } from '@/lib/domain/days';
import { DatedRow } from './DatedRow';

/** `from` and `to` are the range of the page that `date` is on. */
interface DayPreviewRowProps extends DayRange {
  date: DayKey;
}

export const DayPreviewRow = memo(function DayPreviewRow({ date, from, to }: DayPreviewRowProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { data: preview, isError } = useDayPreview(date, { from, to });
  const text = preview?.text ?? '';
  const detail = isError ? t('records.previewFailed') : preview && formatDayCounts(preview, t);
  // The same height with and without content, so that the list never jumps when content arrives.
  const minHeight = Sizes.photo * Math.max(1, fontScale);

  return (
    <DatedRow date={date} nameParts={[text, detail]}>
      <View style={[styles.text, { minHeight }]}>
        <AppText variant="excerpt" color={text ? 'ink' : 'faded'} numberOfLines={2}>
          {text || detail}
        </AppText>
        {text !== '' && (
          <AppText variant="hint" color="faded">
            {detail}
          </AppText>
        )}
      </View>
      {preview?.coverPhoto && <PhotoThumbnail photo={preview.coverPhoto} />}
    </DatedRow>
  );
});

const styles = StyleSheet.create({
  // Raised so that the first line shares the baseline of the day's number.
  text: { flex: 1, gap: Spacing.xs, top: -3 },
});
