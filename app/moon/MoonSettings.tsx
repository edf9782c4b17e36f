import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/Section';
import { SegmentedRow } from '@/components/common/SegmentedRow';
import { SwitchRow } from '@/components/common/SwitchRow';
import { updateSettings, useSettings } from '@/stores/settings';
import { settingsSchema } from '@/stores/settingsSchema';

export function MoonSettings() {
  const { t } = useTranslation();
  const isOn = useSettings(({ moonOn }) => moonOn);
  const method = useSettings(({ moonMethod }) => moonMethod);
  return (
    <Section title={t('moon.title')}>
      <SwitchRow
        label={t('moon.title')}
        description={t('moon.showInWeek')}
        isOn={isOn}
        onChange={(moonOn) => updateSettings({ moonOn })}
        testID="moon-switch"
      />
      <SegmentedRow
        label={t('moon.method')}
        hint={t(`moon.methodHints.${method}`)}
        segments={settingsSchema.entries.moonMethod.options.map((value) => ({
          value,
          label: t(`moon.methods.${value}`),
        }))}
        selectedValue={method}
        onSelect={(moonMethod) => updateSettings({ moonMethod })}
      />
    </Section>
  );
}
