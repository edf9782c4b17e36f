import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedEntryScreen } from '@/app/datedEntries/DatedEntryScreen';
import { useListYear } from '@/app/datedEntries/useListYear';
import { AppText } from '@/components/common/AppText';
import { MoonGlyph } from '@/components/icons/MoonGlyph';
import { useFormatters } from '@/components/useFormatters';
import type { DatedEntry } from '@/domain/datedEntry';
import { getYearRange } from '@/domain/dateRange';
import type { MoonPhase } from '@/domain/dayAnnotations';
import { computeMoonPhases } from '@/domain/moonPhases';
import { useServices } from '@/services/Services';
import { useSettings } from '@/stores/settings';

const GLYPH_SIZE = 28;

interface MoonEntry extends DatedEntry {
  phase: MoonPhase;
}

export function MoonScreen() {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const timeZone = useServices().device.getLocale().timeZone ?? 'local';
  const method = useSettings(({ moonMethod }) => moonMethod);
  const [year, setYear] = useListYear();

  const entries = useMemo(
    () =>
      computeMoonPhases(getYearRange(year), method).map(({ date, phase, instantMs }): MoonEntry => {
        const nameKey = `common.moonPhases.${phase}` as const;
        const names = { en: t(nameKey, { lng: 'en' }), de: t(nameKey, { lng: 'de' }) };
        const entry = { startDate: date, endDate: date, names, phase };
        // The average cycle is up to 23 hours off, so its time of day means nothing.
        if (method === 'average') return entry;
        const time = formatTime(instantMs);
        return { ...entry, detail: time, description: t('moon.exportedTime', { time, timeZone }) };
      }),
    [year, method, timeZone, t, formatTime],
  );

  return (
    <DatedEntryScreen
      title={t('moon.title')}
      year={year}
      onChangeYear={setYear}
      entries={entries}
      renderGlyph={({ phase }) => <MoonGlyph phase={phase} size={GLYPH_SIZE} />}
      attribution={
        <AppText variant="detail" tone="textSecondary">
          {t(`moon.methodHints.${method}`)}
        </AppText>
      }
      exportDescriptor={{ kind: 'moon', regionCode: timeZone }}
      testID="moon-screen"
    />
  );
}
