/** How a room works, shown while there is none. */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, RuledRow } from '@/components/ui';
import { Spacing } from '@/constants/Layout';

const STEPS = ['create', 'invite', 'choose'] as const;

export function FirstRoomSteps() {
  const { t } = useTranslation();
  return (
    <View role="list">
      {STEPS.map((step, index) => (
        <RuledRow key={step} role="listitem" style={styles.step}>
          <AppText variant="entry" color="accent" style={styles.number}>
            {index + 1}
          </AppText>
          <View style={styles.texts}>
            <AppText variant="entry">{t(`rooms.list.steps.${step}.title`)}</AppText>
            <AppText variant="note" color="faded">
              {t(`rooms.list.steps.${step}.body`)}
            </AppText>
          </View>
        </RuledRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'flex-start', gap: Spacing.sm, paddingVertical: Spacing.lg },
  number: { minWidth: 14 },
  texts: { flex: 1, gap: 2 },
});
