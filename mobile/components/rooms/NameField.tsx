/** The form field for a room's name or the owner's name in it. Needs a `FormProvider`. */
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TextField } from '@/components/form';
import { Spacing } from '@/constants/Layout';
import type { RoomIdentity } from '@/lib/domain/rooms/room';
import { MAX_LABEL_LENGTH, MAX_ROOM_NAME_LENGTH } from '@/schemas/roomForms';

const LENGTH_LIMITS = { name: MAX_ROOM_NAME_LENGTH, label: MAX_LABEL_LENGTH };

interface NameFieldProps {
  name: keyof typeof LENGTH_LIMITS;
  onSubmit: () => void;
}

export function NameField({ name, onSubmit }: NameFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<RoomIdentity, typeof name>({ name });
  const errorMessage =
    error?.message === `${name}TooLong`
      ? t(`rooms.errors.${name}TooLong`, { limit: LENGTH_LIMITS[name] })
      : t(`rooms.errors.${name}Required`);
  return (
    <View style={styles.field}>
      <TextField
        ref={ref}
        label={t(`rooms.fields.${name}.label`)}
        placeholder={t(`rooms.fields.${name}.placeholder`)}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        error={error && errorMessage}
        enterKeyHint="next"
        autoComplete="off"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: Spacing.side },
});
