/** Says beside the chip that a line will be shared, and keeps it private on a tap. */
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SwitchMark } from '@/components/form';
import { AppText, Touchable } from '@/components/ui';
import { Sizes } from '@/constants/Layout';
import { useShareNotice } from '@/hooks/rooms/useSharingHint';
import type { EntryDraft } from '@/lib/domain/entries';

interface ShareToggleProps {
  draft: EntryDraft;
  onExcludedChange: (isExcluded: boolean) => void;
}

export function ShareToggle({ draft, onExcludedChange }: ShareToggleProps) {
  const { t } = useTranslation();
  const notice = useShareNotice(draft);
  if (!notice) return null;
  const { isShared, withTitle } = notice;
  const sharedLabel = t(`rooms.notice.${withTitle ? 'withTitle' : 'busyOnly'}.label`);
  return (
    <Touchable
      role="switch"
      aria-label={sharedLabel}
      aria-checked={isShared}
      onPress={() => onExcludedChange(isShared)}
      style={styles.toggle}
    >
      <AppText variant="label" color="faded">
        {isShared ? sharedLabel : t('rooms.notice.notShared')}
      </AppText>
      <SwitchMark size="small" isOn={isShared} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: Sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginLeft: 'auto',
  },
});
