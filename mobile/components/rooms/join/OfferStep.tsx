/** Shows the room that a code leads to, asks for the owner's name, then opens Share Preview. */
import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { DiscardDialog, Notice, PrivacyNote } from '@/components/feedback';
import { InvitationCard } from '@/components/rooms/InvitationCard';
import { MemberRoster } from '@/components/rooms/MemberRoster';
import { NameField } from '@/components/rooms/NameField';
import { SharePreviewSheet } from '@/components/rooms/preview/SharePreviewSheet';
import { Button, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useJoinSteps } from '@/hooks/rooms/useJoinRoom';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { RELAY_RETENTION_DAYS } from '@/lib/domain/rooms/room';
import type { JoinOffer, RoomView } from '@/lib/domain/rooms/roomView';
import { joinRoomFormSchema } from '@/schemas/roomForms';

interface OfferStepProps {
  offer: JoinOffer;
  defaultLabel: string;
  retiredRoom: RoomView | undefined;
}

export function OfferStep({ offer, defaultLabel, retiredRoom }: OfferStepProps) {
  const { t } = useTranslation();
  const { prepareJoin, finishJoin } = useJoinSteps(offer.roomId, retiredRoom);
  const form = useForm({
    resolver: zodResolver(joinRoomFormSchema),
    defaultValues: { label: defaultLabel },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);

  const submitForm = form.handleSubmit((values) => {
    Keyboard.dismiss();
    prepareJoin(values);
    setIsPreviewOpen(true);
  });

  function openRoom(): void {
    setIsPreviewOpen(false);
    guard.allowLeaving();
    finishJoin();
  }

  return (
    <FormProvider {...form}>
      <Screen
        header={<TopBar title={t('rooms.join.title')} />}
        footer={<Button label={t('rooms.openPreview')} onPress={() => void submitForm()} />}
      >
        <InvitationCard name={offer.name} kind={offer.kind} />
        {offer.kind === 'partner' && (
          <Notice icon={Eye} message={t('rooms.join.partnerWarning')} style={styles.notice} />
        )}
        {offer.previousLabel !== null && (
          <Notice
            message={t('rooms.join.oldCopy', { dayCount: RELAY_RETENTION_DAYS })}
            style={styles.notice}
          />
        )}
        <MemberRoster members={offer.members} />
        <NameField name="label" onSubmit={() => void submitForm()} />
        <PrivacyNote>{t('rooms.nothingSentYet')}</PrivacyNote>
        <DiscardDialog guard={guard} />
      </Screen>
      {isPreviewOpen && (
        <SharePreviewSheet
          roomId={offer.roomId}
          isSharing={false}
          onConfirmed={openRoom}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: Spacing.md },
});
