/** Names everything that is sent besides the rows, and offers the usual busy hours. */
import { useRouter } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormRow, SwitchMark } from '@/components/form';
import { AppText, Icon, Rule, RuledRow, Touchable } from '@/components/ui';
import { Sizes, Spacing } from '@/constants/Layout';
import { FontFamilies } from '@/constants/Type';
import { SHARED_DAY_COUNT } from '@/lib/domain/rooms/room';
import type { SharePreview } from '@/lib/domain/rooms/sharePreview';
import { formatWeeklyPattern } from '@/locales/roomLabels';

interface PreviewIntroductionProps {
  preview: SharePreview;
  onBusyHoursChange: (isShared: boolean) => void;
}

function BusyHoursRow({ preview, onBusyHoursChange }: PreviewIntroductionProps) {
  const { t, i18n } = useTranslation();
  const router = useRouter();
  const { busyHours, sharesBusyHours } = preview;
  const openForm = () => router.navigate('/rooms/busy-hours');

  function addBusyHours(): void {
    onBusyHoursChange(true);
    openForm();
  }

  if (!busyHours) {
    return (
      <FormRow
        label={t('rooms.busyHours.add')}
        hint={t('rooms.busyHours.hint')}
        onPress={addBusyHours}
      />
    );
  }
  const pattern = formatWeeklyPattern(busyHours, i18n);
  return (
    <RuledRow>
      <Touchable
        aria-label={t('rooms.busyHours.edit', { pattern })}
        onPress={openForm}
        style={styles.editButton}
      >
        <AppText>{t('rooms.busyHours.title')}</AppText>
        <View style={styles.pattern}>
          <AppText variant="hint" color="faded" style={styles.patternText}>
            {pattern}
          </AppText>
          <Icon icon={Pencil} size="inline" color="faded" />
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={t('rooms.busyHours.share')}
        aria-checked={sharesBusyHours}
        onPress={() => onBusyHoursChange(!sharesBusyHours)}
        style={styles.switch}
      >
        <SwitchMark isOn={sharesBusyHours} />
      </Touchable>
    </RuledRow>
  );
}

export function PreviewIntroduction(props: PreviewIntroductionProps) {
  const { t } = useTranslation();
  const { kind, name, label, days } = props.preview;
  return (
    <View>
      <AppText style={styles.statement}>
        <AppText style={styles.emphasis}>{t(`rooms.preview.${kind}.content`)}</AppText>
        {t('rooms.preview.statement', { dayCount: SHARED_DAY_COUNT, label, name })}{' '}
        {t(`rooms.preview.${kind}.titles`)}
      </AppText>
      <Rule />
      <BusyHoursRow {...props} />
      {days.length === 0 && (
        <AppText color="faded" style={styles.empty}>
          {t('rooms.preview.empty', { dayCount: SHARED_DAY_COUNT })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  statement: { marginBottom: Spacing.lg },
  emphasis: { fontFamily: FontFamilies.sans.bold },
  editButton: { flex: 1, minHeight: Sizes.touch, justifyContent: 'center', paddingVertical: 6 },
  pattern: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  patternText: { flexShrink: 1 },
  switch: {
    minWidth: Sizes.touch,
    minHeight: Sizes.touch,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  empty: { marginTop: Spacing.lg },
});
