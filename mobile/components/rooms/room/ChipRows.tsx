/** Lays out member chips: wrapped while they are few, else in two rows that scroll sideways. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/Layout';

const CHIP_GAP = 6;

interface ChipRowsProps {
  isScrollable: boolean;
  children: ReactElement[];
}

export function ChipRows({ isScrollable, children }: ChipRowsProps) {
  const { t } = useTranslation();
  const firstRowLength = Math.ceil(children.length / 2);
  return (
    <View role="group" aria-label={t('rooms.members.chips')}>
      {isScrollable ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.scrollerContent}
        >
          <View style={styles.rows}>
            <View style={styles.row}>{children.slice(0, firstRowLength)}</View>
            <View style={styles.row}>{children.slice(firstRowLength)}</View>
          </View>
        </ScrollView>
      ) : (
        <View style={[styles.row, styles.wrapped]}>
          {children.map((chip) => (
            <View key={chip.key} style={[styles.cell, children.length === 4 && styles.pairedCell]}>
              {chip}
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -Spacing.side },
  scrollerContent: { paddingHorizontal: Spacing.side },
  rows: { gap: CHIP_GAP },
  row: { flexDirection: 'row', gap: CHIP_GAP },
  wrapped: { flexWrap: 'wrap' },
  cell: { flexGrow: 1, maxWidth: '48.8%' },
  // Two rows of two, rather than three and one.
  pairedCell: { minWidth: '40%' },
});
