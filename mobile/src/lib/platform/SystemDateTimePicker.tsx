/** The system's picker: Android's own dialog, or iOS's wheels inside the app's dialog. */
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Dialog } from '@/components/feedback';
import { Button, ButtonRow } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimePicker, DateTimePickerProps } from '@/lib/ports/dateTimePicker';

function AndroidPicker({ mode, initialValue, onConfirm, onDismiss }: DateTimePickerProps) {
  // Opening again on a later render would reset what the owner has chosen so far.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      onValueChange: (_event, value) => onConfirm(value),
      onDismiss,
    });
  });
  useEffect(() => openDialog(), []);
  return null;
}

function IosPicker({ mode, title, initialValue, onConfirm, onDismiss }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, isNight } = useTheme();
  const [value, setValue] = useState(initialValue);
  return (
    <Dialog title={title} onCancel={onDismiss}>
      <NativePicker
        mode={mode}
        display="spinner"
        value={value}
        onValueChange={(_event, nextValue) => setValue(nextValue)}
        textColor={colors.ink}
        themeVariant={isNight ? 'dark' : 'light'}
        style={styles.wheels}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        <Button label={t('common.done')} onPress={() => onConfirm(value)} />
      </ButtonRow>
    </Dialog>
  );
}

export const SystemDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
