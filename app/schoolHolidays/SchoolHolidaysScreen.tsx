import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkedText } from '@/app/about/LinkedText';
import { DatedEntryScreen } from '@/app/datedEntries/DatedEntryScreen';
import { useListYear } from '@/app/datedEntries/useListYear';
import { Banner } from '@/components/common/Banner';
import { StateView } from '@/components/ui/StateView';
import { useFormatters } from '@/components/useFormatters';
import { ODBL_NOTICE, SCHOOL_HOLIDAY_LINKS } from '@/constants/schoolHolidaySource';
import type { DatedEntry } from '@/domain/datedEntry';
import { getYearHolidays } from '@/domain/schoolHolidays';

import { loadSchoolHolidayTable } from './loadSchoolHolidayTable';
import { SchoolRegionList } from './SchoolRegionList';
import { useSchoolRegion } from './useSchoolRegion';

function useYearEntries(regionCode: string | undefined, year: number): DatedEntry[] {
  const { t } = useTranslation();
  return useMemo(() => {
    if (!regionCode) return [];
    return getYearHolidays(loadSchoolHolidayTable(), regionCode, year).map(
      ({ startDate, endDate, name, status }) => ({
        startDate,
        endDate,
        names: name,
        detail: status && t(`schoolHolidays.statuses.${status}`),
        description: status && t(`schoolHolidays.statusDescriptions.${status}`),
      }),
    );
  }, [regionCode, year, t]);
}

export function SchoolHolidaysScreen() {
  const { t } = useTranslation();
  const { language, formatDate } = useFormatters();
  const region = useSchoolRegion();
  const [year, setYear] = useListYear();
  const entries = useYearEntries(region?.code, year);
  const [isListOpen, setIsListOpen] = useState(false);
  const regionButton = {
    label: region?.name[language] ?? t('schoolHolidays.chooseRegion'),
    onPress: () => setIsListOpen(true),
  };

  function renderStateView() {
    if (!region) {
      return (
        <StateView
          illustration="school"
          message={t('schoolHolidays.regionNeeded')}
          detail={t('schoolHolidays.regionNeededDetail')}
          action={{ ...regionButton, testID: 'choose-region-button' }}
        />
      );
    }
    if (entries.length > 0) return null;
    const coverage = t('schoolHolidays.coverage', {
      region: region.name[language],
      firstYear: loadSchoolHolidayTable().firstYear,
      lastDate: formatDate(region.lastDate, 'medium'),
    });
    return <StateView illustration="school" message={t('datedEntries.noData')} detail={coverage} />;
  }

  function renderNotice() {
    if (!region) return null;
    const lines = [
      region.qualifier && t('schoolHolidays.qualifier', { qualifier: region.qualifier[language] }),
      !region.completeYears.includes(year) && t('schoolHolidays.partialYear'),
      region.countryCode === 'CH' && t('schoolHolidays.swissSportsHolidays'),
    ].filter(Boolean);
    return lines.length > 0 && <Banner kind="info" message={lines.join('\n')} />;
  }

  return (
    <>
      <DatedEntryScreen
        title={t('schoolHolidays.title')}
        year={year}
        onChangeYear={setYear}
        regionButton={regionButton}
        entries={entries}
        notice={renderNotice()}
        stateView={renderStateView()}
        attribution={
          <LinkedText
            text={`${t('schoolHolidays.localDays')}\n\n${t('about.schoolHolidays.text')}`}
            links={SCHOOL_HOLIDAY_LINKS}
          />
        }
        exportDescriptor={
          region && { kind: 'school-holidays', regionCode: region.code, licenseNotice: ODBL_NOTICE }
        }
        testID="school-holidays-screen"
      />
      {isListOpen && <SchoolRegionList onClose={() => setIsListOpen(false)} />}
    </>
  );
}
