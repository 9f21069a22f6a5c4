/** Says that alarms cannot ring, and leads to the system settings. */
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback';
import { Spacing } from '@/constants/Layout';
import { useAlarmPermission } from '@/hooks/useAlarms';

export function AlarmBanner() {
  const { t } = useTranslation();
  const { areAlarmsBlocked, openSystemSettings } = useAlarmPermission();
  if (!areAlarmsBlocked) return null;
  return (
    <Notice
      isAlert
      icon={BellOff}
      message={t('alarms.blocked')}
      action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: Spacing.md },
});
