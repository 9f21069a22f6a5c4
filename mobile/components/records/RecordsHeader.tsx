/** The title of Records, and the way into a month's retrospective. */
import { router } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MonthPickerSheet } from '@/components/calendar';
import { PageTitle, PillButton } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import { toMonthKey } from '@/lib/domain/days';

/** With less height than this above the keyboard, the title gives its room to the search results. */
const MIN_HEIGHT_WITH_TITLE = 480;

export const RecordsHeader = memo(function RecordsHeader() {
  const { t } = useTranslation();
  const currentMonth = toMonthKey(useToday());
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const windowHeight = useWindowDimensions().height;
  const keyboardHeight = useKeyboardState((state) => state.height);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  if (keyboardHeight > 0 && windowHeight - keyboardHeight < MIN_HEIGHT_WITH_TITLE) return null;
  return (
    <>
      <PageTitle
        overline={t('common.appName')}
        title={t('common.tabs.records')}
        action={
          <PillButton icon={BookOpenText} label={t('records.retrospective')} onPress={openPicker} />
        }
      />
      {isPickerOpen && (
        <MonthPickerSheet
          title={t('records.chooseMonth')}
          selectedMonth={currentMonth}
          lastMonth={currentMonth}
          onSelect={(month) => router.navigate(`/retrospective/${month}`)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
});
