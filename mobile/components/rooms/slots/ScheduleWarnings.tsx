/** Says whose schedule is missing or old, with one tap to go on without those who are missing. */
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback';
import { Spacing } from '@/constants/Layout';
import { useFormatDate, useLanguage } from '@/hooks/useFormatDate';
import { getMinuteOfDay, toDayKey } from '@/lib/domain/days';
import type { MemberView } from '@/lib/domain/rooms/memberViews';
import type { RoomWeek, UnknownMember } from '@/lib/domain/rooms/roomWeek';
import { formatSpokenTime } from '@/lib/domain/rooms/timeLabels';
import { formatMemberName, formatMemberNames } from '@/locales/roomLabels';

/** With more members missing than this, they share one notice. */
const MAX_SEPARATE_NOTICES = 2;

interface ScheduleWarningsProps {
  week: RoomWeek;
  onCountOut: (member: MemberView) => void;
}

interface MissingScheduleProps extends UnknownMember {
  onCountOut: (member: MemberView) => void;
}

function MissingSchedule({ member, knownUntil, onCountOut }: MissingScheduleProps) {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const language = useLanguage();
  const name = formatMemberName(member, t);
  const message =
    knownUntil === null
      ? t(`rooms.missing.allWeek.${member.sharing}`, { name })
      : t('rooms.missing.after', {
          name,
          day: formatDate(toDayKey(knownUntil), 'weekdayMonthDay'),
          time: formatSpokenTime(getMinuteOfDay(knownUntil), language),
        });
  const label =
    member.name === null ? t('rooms.missing.skipThem') : t('rooms.missing.skip', { name });
  return (
    <Notice
      icon={CircleQuestionMark}
      message={message}
      action={{ label, onPress: () => onCountOut(member) }}
      style={styles.notice}
    />
  );
}

export function ScheduleWarnings({ week, onCountOut }: ScheduleWarningsProps) {
  const { t } = useTranslation();
  const missingMembers = week.unknownMembers.map(({ member }) => member);
  const staleMembers = week.members.filter(
    ({ id, isStale, isCounted, isSelf }) =>
      isStale && isCounted && !isSelf && !missingMembers.some((missing) => missing.id === id),
  );
  return (
    <>
      {missingMembers.length > MAX_SEPARATE_NOTICES ? (
        <Notice
          icon={CircleQuestionMark}
          message={t('rooms.missing.several', { names: formatMemberNames(missingMembers, t) })}
          action={{
            label: t('rooms.missing.skipThem'),
            onPress: () => missingMembers.forEach(onCountOut),
          }}
          style={styles.notice}
        />
      ) : (
        week.unknownMembers.map((unknown) => (
          <MissingSchedule key={unknown.member.id} {...unknown} onCountOut={onCountOut} />
        ))
      )}
      {staleMembers.length > 0 && (
        <Notice
          icon={TriangleAlert}
          message={t('rooms.missing.stale', { names: formatMemberNames(staleMembers, t) })}
          style={styles.notice}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: Spacing.md },
});
