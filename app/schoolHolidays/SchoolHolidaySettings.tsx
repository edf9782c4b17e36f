import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/Section';
import { SelectRow } from '@/components/common/SelectRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { useFormatters } from '@/components/useFormatters';
import { updateSettings, useSettings } from '@/stores/settings';

import { SchoolRegionList } from './SchoolRegionList';
import { useSchoolRegion } from './useSchoolRegion';

export function SchoolHolidaySettings() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const isOn = useSettings(({ schoolOn }) => schoolOn);
  const region = useSchoolRegion();
  const [isListOpen, setIsListOpen] = useState(false);
  const openList = () => setIsListOpen(true);
  return (
    <Section title={t('schoolHolidays.title')}>
      <SwitchRow
        label={t('schoolHolidays.title')}
        description={t('schoolHolidays.showInWeek')}
        isOn={isOn && !!region}
        onChange={region ? (schoolOn) => updateSettings({ schoolOn }) : openList}
        testID="school-holidays-switch"
      />
      <SelectRow
        label={t('schoolHolidays.region')}
        value={region?.name[language] ?? t('schoolHolidays.chooseRegion')}
        hint={region?.qualifier?.[language]}
        onPress={openList}
        testID="school-region-button"
      />
      {isListOpen && <SchoolRegionList onClose={() => setIsListOpen(false)} />}
    </Section>
  );
}
