/** Chooses between a friend room and a partner room, each with an example of what others see. */
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip, Icon, SectionLabel, Touchable } from '@/components/ui';
import { Radii, Sizes, Spacing } from '@/constants/Layout';
import { useTheme } from '@/contexts/ThemeContext';
import { ROOM_KINDS, type RoomIdentity } from '@/lib/domain/rooms/room';

export function KindField() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { field } = useController<RoomIdentity, 'kind'>({ name: 'kind' });
  const selectedStyle = { backgroundColor: colors.sheet, borderColor: colors.ink };
  return (
    <>
      <SectionLabel>{t('rooms.create.kind')}</SectionLabel>
      <View role="radiogroup" aria-label={t('rooms.create.kind')} style={styles.options}>
        {ROOM_KINDS.map((kind) => {
          const isSelected = kind === field.value;
          return (
            <Touchable
              key={kind}
              role="radio"
              aria-checked={isSelected}
              onPress={() => field.onChange(kind)}
              style={[styles.option, { borderColor: colors.rule }, isSelected && selectedStyle]}
            >
              <View style={styles.texts}>
                <AppText variant="heading">{t(`rooms.kinds.${kind}.name`)}</AppText>
                <AppText variant="note" color="faded" style={styles.description}>
                  {t(`rooms.kinds.${kind}.description`)}
                </AppText>
                <Chip label={t(`rooms.kinds.${kind}.example`)} />
              </View>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                size="bar"
                color={isSelected ? 'accent' : 'faded'}
              />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  options: { gap: Spacing.sm },
  option: {
    flexDirection: 'row',
    gap: Spacing.md,
    padding: Spacing.lg,
    borderRadius: Radii.card,
    borderWidth: Sizes.hairline,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  description: { marginTop: 2, marginBottom: Spacing.sm },
});
