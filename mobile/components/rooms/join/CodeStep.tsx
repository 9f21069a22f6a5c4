/** Takes an invite code from the camera, the clipboard or the keyboard, and looks up its room. */
import type { UseMutationResult } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { DiscardDialog, PrivacyNote } from '@/components/feedback';
import { FieldError, TextField } from '@/components/form';
import { AppText, Button, Screen, TopBar } from '@/components/ui';
import { Spacing } from '@/constants/Layout';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { MAX_MEMBERS } from '@/lib/domain/rooms/room';
import type { InviteLookup } from '@/lib/domain/rooms/roomView';
import { CodeSources } from './CodeSources';

type LookupMutation = UseMutationResult<InviteLookup, Error, string>;

function describeProblem({ data, isError }: LookupMutation, t: TFunction) {
  if (isError) return { title: t('common.crash.title'), advice: t('rooms.join.localFailure') };
  if (data?.outcome === 'retired') {
    return {
      title: t('rooms.states.retired.title', { name: data.retiredBy }),
      advice: t('rooms.join.askForNewCode'),
    };
  }
  if (data?.outcome !== 'failed') return null;
  return {
    title: t(`rooms.join.problems.${data.problem}.title`),
    advice: t(`rooms.join.problems.${data.problem}.advice`, { limit: MAX_MEMBERS }),
  };
}

export function CodeStep({ lookup }: { lookup: LookupMutation }) {
  const { t } = useTranslation();
  const router = useRouter();
  // A pasted or scanned code is easy to get again, so only a typed one is guarded.
  const [code, setCode] = useState({ text: '', isTyped: false });
  const guard = useDiscardGuard(code.isTyped && code.text !== '');
  const problem = describeProblem(lookup, t);

  function openJoinedRoom(result: InviteLookup): void {
    if (result.outcome !== 'alreadyJoined') return;
    guard.allowLeaving();
    router.dismissTo(`/rooms/${result.roomId}`);
  }

  function findRoom(text: string): void {
    Keyboard.dismiss();
    lookup.mutate(text, { onSuccess: openJoinedRoom });
  }

  function acceptText(text: string): void {
    setCode({ text, isTyped: false });
    findRoom(text);
  }

  function editText(text: string): void {
    setCode({ text, isTyped: true });
    lookup.reset();
  }

  // The problem sits by the button: below the field, a small screen would hide it.
  const footer = (
    <>
      {problem && (
        <View>
          <FieldError message={problem.title} />
          <AppText variant="note" style={styles.advice}>
            {problem.advice}
          </AppText>
        </View>
      )}
      <Button
        label={t('rooms.join.find')}
        isDisabled={code.text.trim() === ''}
        isBusy={lookup.isPending}
        onPress={() => findRoom(code.text)}
      />
    </>
  );

  return (
    <Screen header={<TopBar title={t('rooms.join.title')} />} footer={footer}>
      <View style={styles.sources}>
        <AppText color="faded" style={styles.introduction}>
          {t('rooms.join.introduction')}
        </AppText>
        <CodeSources onText={acceptText} />
      </View>
      <TextField
        label={t('rooms.invite.code')}
        placeholder="GALPI-…"
        variant="body"
        multiline
        value={code.text}
        onChangeText={editText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        style={styles.input}
      />
      <PrivacyNote>{t('rooms.join.privacy')}</PrivacyNote>
      <DiscardDialog guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sources: { gap: Spacing.sm, marginTop: Spacing.md, marginBottom: Spacing.side },
  introduction: { marginBottom: Spacing.sm },
  advice: { marginTop: -Spacing.xs, marginBottom: Spacing.xs },
  input: { minHeight: 62, maxHeight: 148, paddingVertical: Spacing.sm, verticalAlign: 'top' },
});
