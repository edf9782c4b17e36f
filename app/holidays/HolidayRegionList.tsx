import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionList, type Option } from '@/components/ui/OptionList';
import { useFormatters } from '@/components/useFormatters';
import type { HolidayCountry, HolidayRegion } from '@/domain/holidayRegion';
import { getHolidayCountries } from '@/services/holidays/holidayCountries';

import { selectHolidayRegion, sortRegions, useHolidayRegion } from './holidayRegions';

/** `subdivisions` are those of the selected country. `all` lists each country with its own. */
export type RegionListScope = 'countries' | 'subdivisions' | 'all';

interface HolidayRegionListProps {
  scope: RegionListScope;
  onClose: () => void;
}

/** Lets the user choose the region of the public holidays, and saves the choice. */
export function HolidayRegionList({ scope, onClose }: HolidayRegionListProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { country: selectedCountry, subdivision: selectedSubdivision } = useHolidayRegion();
  const selectedRegion =
    scope === 'countries' ? selectedCountry : (selectedSubdivision ?? selectedCountry);

  const options = useMemo(() => {
    function createOption({ code, names }: HolidayRegion, description?: string): Option<string> {
      return { value: code, label: names[language], description, keywords: Object.values(names) };
    }
    function createCountryOptions(country: HolidayCountry): Option<string>[] {
      if (scope === 'countries' || country.subdivisions.length === 0)
        return [createOption(country)];
      return [
        createOption(country, t('holidays.nationwideOnly')),
        ...sortRegions(country.subdivisions, language).map((subdivision) =>
          createOption(subdivision, scope === 'all' ? country.names[language] : undefined),
        ),
      ];
    }
    return scope === 'subdivisions' && selectedCountry
      ? createCountryOptions(selectedCountry)
      : sortRegions(getHolidayCountries(), language).flatMap(createCountryOptions);
  }, [scope, selectedCountry, language, t]);

  return (
    <OptionList
      title={t(`holidays.regionLists.${scope}`)}
      subtitle={t('holidays.settingsTitle')}
      options={options}
      selectedValue={selectedRegion?.code}
      onSelect={(regionCode) => {
        if (regionCode !== selectedRegion?.code) selectHolidayRegion(regionCode);
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}
