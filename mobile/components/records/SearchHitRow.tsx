/** One hit of a search: an entry with its time, or a passage of a summary, memo or caption. */
import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoThumbnail } from '@/components/diary';
import { AppText, Icon } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { buildExcerpt } from '@/lib/domain/diary/excerpt';
import type { SearchHit } from '@/lib/domain/diary/search';
import { formatEntryTime } from '@/locales/formats';
import { DatedRow } from './DatedRow';
import { MarkedText } from './MarkedText';

export interface SearchHitRowProps {
  hit: SearchHit;
  term: string;
  isFirstOfDay: boolean;
  isLastOfDay: boolean;
}

export const SearchHitRow = memo(function SearchHitRow({
  hit,
  term,
  ...positionProps
}: SearchHitRowProps) {
  const { t } = useTranslation();
  const segments = buildExcerpt(hit.text, term);
  const excerpt = segments.map((segment) => segment.text).join('');

  if (hit.kind === 'entry') {
    const color = hit.done ? 'faded' : 'ink';
    const time = formatEntryTime(hit, t);
    const nameParts = [time, excerpt, hit.done ? t('common.done') : ''];
    return (
      <DatedRow date={hit.date} nameParts={nameParts} {...positionProps}>
        <MarkedText segments={segments} variant="entry" color={color} style={styles.title} />
        <View style={styles.status}>
          {hit.done && <Icon icon={Check} size="inline" color="faded" />}
          <AppText variant="label" color={color} style={styles.time}>
            {time}
          </AppText>
        </View>
      </DatedRow>
    );
  }

  const label = t(`records.search.kinds.${hit.kind}`);
  return (
    <DatedRow date={hit.date} nameParts={[label, excerpt]} {...positionProps}>
      <View style={styles.passage}>
        <AppText variant="hint" color="faded">
          {label}
        </AppText>
        <MarkedText segments={segments} variant="excerpt" />
      </View>
      {hit.fileName !== null && <PhotoThumbnail photo={{ fileName: hit.fileName }} />}
    </DatedRow>
  );
});

const styles = StyleSheet.create({
  title: { flex: 1 },
  status: { maxWidth: '50%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  time: { minWidth: 36, flexShrink: 1, textAlign: 'right' },
  passage: { flex: 1, alignSelf: 'flex-start', gap: Spacing.xs },
});
