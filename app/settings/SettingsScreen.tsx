import { useTranslation } from 'react-i18next';

import { HolidaySettings } from '@/app/holidays/HolidaySettings';
import { MoonSettings } from '@/app/moon/MoonSettings';
import type { StackScreenProps } from '@/app/navigation/routes';
import { NotesSettings } from '@/app/notes/NotesSettings';
import { SchoolHolidaySettings } from '@/app/schoolHolidays/SchoolHolidaySettings';
import { Section } from '@/components/common/Section';
import { SegmentedRow } from '@/components/common/SegmentedRow';
import { SelectRow } from '@/components/common/SelectRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { updateSettings, useSettings } from '@/stores/settings';
import { settingsSchema } from '@/stores/settingsSchema';

type ChoiceSetting = 'firstWeekday' | 'timeFormat' | 'language' | 'palette' | 'colorScheme';

function ChoiceSettingRow({ name }: { name: ChoiceSetting }) {
  const { t } = useTranslation();
  const selectedValue = useSettings((settings) => settings[name]);
  return (
    <SegmentedRow
      label={t(`settings.${name}`)}
      segments={settingsSchema.entries[name].options.map((value) => ({
        value,
        label: t(`settings.values.${value}`),
      }))}
      selectedValue={selectedValue}
      onSelect={(value) => updateSettings({ [name]: value })}
    />
  );
}

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('settings.title')}
      subtitle={t('settings.subtitle')}
      testID="settings-screen"
      footer={<ActionBar onBack={() => navigation.goBack()} />}
    >
      <ScrollColumn>
        <Section title={t('settings.generalSection')}>
          <ChoiceSettingRow name="firstWeekday" />
          <ChoiceSettingRow name="timeFormat" />
          <ChoiceSettingRow name="language" />
        </Section>
        <Section title={t('settings.appearanceSection')}>
          <ChoiceSettingRow name="palette" />
          <ChoiceSettingRow name="colorScheme" />
        </Section>
        <HolidaySettings />
        <SchoolHolidaySettings />
        <MoonSettings />
        <NotesSettings />
        <Section title={t('settings.appSection')}>
          <SelectRow
            label={t('settings.about')}
            value={t('settings.aboutSummary')}
            icon="chevron-right"
            onPress={() => navigation.navigate('About')}
            testID="about-button"
          />
        </Section>
      </ScrollColumn>
    </Screen>
  );
}
