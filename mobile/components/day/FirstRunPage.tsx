/** What an empty diary shows: three lines to try, on an otherwise blank ruled page. */
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PageMessage, PrivacyNote } from '@/components/feedback';
import { AppText, Chip, Icon, Rule, RuledRow } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useCurrentMinute } from '@/hooks/useClock';
import { toDayKey } from '@/lib/domain/days';
import { parseLine } from '@/lib/domain/line';
import { formatDayAndTime } from '@/locales/dayLabels';

const EXAMPLE_KEYS = ['tomorrow', 'weekday', 'allDay'] as const;
const BLANK_ROW_COUNT = 8;

interface FirstRunPageProps {
  onTryLine: (line: string) => void;
  /** Follows the examples. */
  children: ReactNode;
}

export function FirstRunPage({ onTryLine, children }: FirstRunPageProps) {
  const { t, i18n } = useTranslation();
  const now = useCurrentMinute();
  const exampleLines = EXAMPLE_KEYS.map((key) => t(`entries.firstRun.examples.${key}`));

  return (
    <>
      <PageMessage title={t('entries.firstRun.title')} body={t('entries.firstRun.body')} />
      <Rule />
      {exampleLines.map((line) => (
        <RuledRow key={line} onPress={() => onTryLine(line)}>
          <Icon icon={ArrowUpLeft} color="faded" />
          <AppText variant="entry" style={styles.line}>
            {line}
          </AppText>
          <Chip label={formatDayAndTime(parseLine(line, now), toDayKey(now), i18n)} />
        </RuledRow>
      ))}
      {children}
      <View style={styles.blankArea}>
        <View style={StyleSheet.absoluteFill}>
          {Array.from({ length: BLANK_ROW_COUNT }, (_, index) => (
            <RuledRow key={index} />
          ))}
        </View>
      </View>
      <PrivacyNote>{t('entries.firstRun.privacy')}</PrivacyNote>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, paddingLeft: 2, paddingVertical: Spacing.sm },
  blankArea: { flexGrow: 1, overflow: 'hidden' },
});
