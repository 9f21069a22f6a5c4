/** The form for the one weekly pattern of usual busy hours. */
import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DiscardDialog, Notice, PrivacyNote, QueryFallback } from '@/components/feedback';
import { FieldError } from '@/components/form';
import { AppText, Button, ButtonRow, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import {
  useBusyHoursSnapshot,
  useDeleteBusyHours,
  useSaveBusyHours,
} from '@/hooks/rooms/useBusyHours';
import { useRecipients } from '@/hooks/rooms/useRooms';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { MINUTES_PER_HOUR } from '@/lib/domain/days';
import type { WeeklyPattern } from '@/lib/domain/rooms/busyHours';
import { formatRoomNames } from '@/locales/roomLabels';
import { weeklyPatternSchema } from '@/schemas/roomForms';
import { HoursFields } from './HoursFields';
import { WeekdaysField } from './WeekdaysField';

const OFFICE_HOURS: WeeklyPattern = {
  weekdays: [1, 2, 3, 4, 5],
  startMin: 9 * MINUTES_PER_HOUR,
  endMin: 18 * MINUTES_PER_HOUR,
};

/** An edit is sent with no further confirmation, so the form names the rooms that get it. */
function RecipientsNote() {
  const { t } = useTranslation();
  const { data: recipients } = useRecipients();
  if (!recipients) return null;
  const roomNames = recipients.filter((room) => room.sharesBusyHours).map((room) => room.name);
  if (roomNames.length === 0) return <PrivacyNote>{t('rooms.busyHours.notShared')}</PrivacyNote>;
  return (
    <Notice
      icon={Eye}
      message={t('rooms.busyHours.sharedWith', { rooms: formatRoomNames(roomNames) })}
      style={styles.notice}
    />
  );
}

function BusyHoursForm({ storedPattern }: { storedPattern: WeeklyPattern | null }) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(weeklyPatternSchema),
    defaultValues: storedPattern ?? OFFICE_HOURS,
    mode: 'onChange',
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const saving = useSaveBusyHours();
  const deleting = useDeleteBusyHours();
  const submitForm = form.handleSubmit((pattern) =>
    saving.mutate(pattern, { onSuccess: guard.leaveScreen }),
  );

  const footer = (
    <>
      {(saving.isError || deleting.isError) && <FieldError message={t('common.saveFailed')} />}
      <ButtonRow>
        {storedPattern && (
          <Button
            variant="danger"
            icon={Trash}
            label={t('common.delete')}
            isBusy={deleting.isPending || deleting.isSuccess}
            onPress={() => deleting.mutate(undefined, { onSuccess: guard.leaveScreen })}
          />
        )}
        <Button
          label={t('common.save')}
          isBusy={saving.isPending || saving.isSuccess}
          onPress={() => void submitForm()}
        />
      </ButtonRow>
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={<TopBar title={t('rooms.busyHours.title')} />} footer={footer}>
        <AppText color="faded" style={styles.introduction}>
          {t('rooms.busyHours.introduction')}
        </AppText>
        <WeekdaysField />
        <HoursFields />
        <RecipientsNote />
        <DiscardDialog guard={guard} />
      </Screen>
    </FormProvider>
  );
}

export function BusyHoursScreen() {
  const { t } = useTranslation();
  const query = useBusyHoursSnapshot();
  if (query.data !== undefined) return <BusyHoursForm storedPattern={query.data} />;
  return (
    <Screen header={<TopBar title={t('rooms.busyHours.title')} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: Spacing.md },
  notice: { marginTop: Spacing.lg },
});
