import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList } from '@/components/ui/OptionList';
import { useFormatters } from '@/components/useFormatters';
import { getRegionLabel, sortRegions } from '@/domain/schoolHolidays';
import { updateSettings, useSettings } from '@/stores/settings';

import { loadSchoolHolidayTable } from './loadSchoolHolidayTable';

/** Selecting a region also turns school holidays on. */
export function SchoolRegionList({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const selectedCode = useSettings(({ schoolRegion }) => schoolRegion);
  const homeCountryCode = useSettings(({ holidayCountry }) => holidayCountry);
  const options = useMemo(
    () =>
      sortRegions(loadSchoolHolidayTable().regions, language, homeCountryCode).map((region) => ({
        value: region.code,
        label: getRegionLabel(region, language),
        description: region.ancestorNames.map((name) => name[language]).join(' · '),
        keywords: [region.name, ...region.ancestorNames].flatMap((names) => Object.values(names)),
      })),
    [language, homeCountryCode],
  );
  return (
    <OptionList
      title={t('schoolHolidays.chooseRegion')}
      subtitle={t('schoolHolidays.title')}
      options={options}
      selectedValue={selectedCode}
      onSelect={(schoolRegion) => {
        updateSettings({ schoolRegion, schoolOn: true });
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}
