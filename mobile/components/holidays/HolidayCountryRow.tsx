/** The Settings row that chooses whose holidays the calendar shows. */
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/form';
import { useLanguage } from '@/hooks/useFormatDate';
import { usePlatform } from '@/hooks/usePlatform';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import { HOLIDAY_COUNTRIES, resolveHolidayCountry } from '@/lib/domain/holidays/countries';

export function HolidayCountryRow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { holidayCountry } = useSettings();
  const updating = useUpdateSettings();
  const phoneCountry = resolveHolidayCountry('auto', usePlatform().locale.getRegion());
  const phoneCountryName = t(phoneCountry ? `holidays.countries.${phoneCountry}` : 'holidays.none');
  const countryOptions = HOLIDAY_COUNTRIES.map((country) => ({
    value: country,
    label: t(`holidays.countries.${country}`),
  })).sort((first, second) => first.label.localeCompare(second.label, language));

  return (
    <ChoiceRow
      label={t('holidays.country')}
      options={[
        { value: 'auto', label: t('holidays.auto', { country: phoneCountryName }) },
        { value: 'none', label: t('holidays.none') },
        ...countryOptions,
      ]}
      value={holidayCountry}
      onChange={(value) => updating.mutate({ holidayCountry: value })}
    />
  );
}
