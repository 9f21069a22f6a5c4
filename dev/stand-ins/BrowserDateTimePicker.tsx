/** The picker's stand-in: the browser's own date or time input inside the app's dialog. */
import dayjs from 'dayjs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/feedback';
import { Button, ButtonRow } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimePickerProps } from '@/lib/ports/dateTimePicker';

export function BrowserDateTimePicker({
  mode,
  title,
  initialValue,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, typeScale, isNight } = useTheme();
  const [parts, setParts] = useState({
    date: dayjs(initialValue).format('YYYY-MM-DD'),
    time: dayjs(initialValue).format('HH:mm'),
  });

  return (
    <Dialog title={title} onCancel={onDismiss}>
      <input
        className="picker-input"
        type={mode}
        aria-label={title}
        value={parts[mode]}
        onChange={(event) => setParts({ ...parts, [mode]: event.target.value })}
        style={{
          color: colors.ink,
          fontFamily: typeScale.code.fontFamily,
          colorScheme: isNight ? 'dark' : 'light',
        }}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
        <Button
          label={t('common.done')}
          isDisabled={parts[mode] === ''}
          onPress={() => onConfirm(new Date(`${parts.date}T${parts.time}`))}
        />
      </ButtonRow>
    </Dialog>
  );
}
