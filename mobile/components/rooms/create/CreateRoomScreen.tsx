/** Asks for a new room's kind and names. The room stays a draft until Share Preview is confirmed. */
import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DiscardDialog, PrivacyNote } from '@/components/feedback';
import { FieldError } from '@/components/form';
import { NameField } from '@/components/rooms/NameField';
import { Button, Screen, TopBar } from '@/components/ui';
import { useCreateRoom } from '@/hooks/rooms/useMembership';
import { useRoomList } from '@/hooks/rooms/useRooms';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { createRoomFormSchema } from '@/schemas/roomForms';
import { KindField } from './KindField';

export function CreateRoomScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const latestLabel = useRoomList().data?.at(-1)?.label;
  const form = useForm({
    resolver: zodResolver(createRoomFormSchema),
    values: { kind: 'friend' as const, name: '', label: latestLabel ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const creating = useCreateRoom();

  function openRoom(roomId: string): void {
    Keyboard.dismiss();
    guard.allowLeaving();
    router.replace(`/rooms/${roomId}`);
  }

  const isBusy = creating.isPending || creating.isSuccess;
  const submitForm = form.handleSubmit((identity) => {
    if (!isBusy) creating.mutate(identity, { onSuccess: openRoom });
  });

  const footer = (
    <>
      {creating.isError && <FieldError message={t('common.saveFailed')} />}
      <Button label={t('rooms.openPreview')} isBusy={isBusy} onPress={() => void submitForm()} />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={<TopBar title={t('rooms.create.title')} />} footer={footer}>
        <KindField />
        <NameField name="name" onSubmit={() => form.setFocus('label')} />
        <NameField name="label" onSubmit={() => void submitForm()} />
        <PrivacyNote>{t('rooms.nothingSentYet')}</PrivacyNote>
        <DiscardDialog guard={guard} />
      </Screen>
    </FormProvider>
  );
}
