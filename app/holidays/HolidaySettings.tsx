import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/Section';
import { SelectRow } from '@/components/common/SelectRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useFormatters } from '@/components/useFormatters';
import { updateSettings, useSettings } from '@/stores/settings';

import { HolidayRegionList, type RegionListScope } from './HolidayRegionList';
import { useHolidayRegion } from './holidayRegions';

export function HolidaySettings() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const isOn = useSettings(({ holidaysOn }) => holidaysOn);
  const { country, subdivision } = useHolidayRegion();
  const [listScope, setListScope] = useState<RegionListScope>();
  return (
    <Section title={t('holidays.settingsTitle')}>
      <SwitchRow
        label={t('holidays.title')}
        description={t('holidays.showInWeek')}
        isOn={isOn}
        onChange={(holidaysOn) => updateSettings({ holidaysOn })}
        testID="holidays-switch"
      />
      <SelectRow
        label={t('holidays.regionLists.countries')}
        value={country?.names[language] ?? t('holidays.chooseCountry')}
        onPress={() => setListScope('countries')}
        testID="holiday-country-button"
      />
      {!!country?.subdivisions.length && (
        <SelectRow
          label={t('holidays.regionLists.subdivisions')}
          value={subdivision?.names[language] ?? t('holidays.nationwideOnly')}
          onPress={() => setListScope('subdivisions')}
          testID="holiday-subdivision-button"
        />
      )}
      {listScope && <HolidayRegionList scope={listScope} onClose={() => setListScope(undefined)} />}
    </Section>
  );
}
