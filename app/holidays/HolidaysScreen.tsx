import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatedEntryScreen } from '@/app/datedEntries/DatedEntryScreen';
import { useListYear } from '@/app/datedEntries/useListYear';
import { AppText } from '@/components/common/AppText';
import { StateView } from '@/components/ui/StateView';
import { useFormatters } from '@/components/useFormatters';
import type { DatedEntry } from '@/domain/datedEntry';
import { selectRegionHolidays, type RegionHoliday } from '@/domain/holiday';
import { useServices } from '@/services/Services';

import { getHolidayNames } from './getHolidayNames';
import { getHolidaysQuery } from './holidayQueries';
import { HolidayRegionList } from './HolidayRegionList';
import { useHolidayRegion } from './holidayRegions';

/** Above this length the region button omits the country. */
const MAX_FULL_LABEL_LENGTH = 22;

export function HolidaysScreen() {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const services = useServices();
  const queryClient = useQueryClient();
  const [year, setYear] = useListYear();
  const [isRegionListOpen, setIsRegionListOpen] = useState(false);
  const { country, subdivision } = useHolidayRegion();
  const countryYear = { countryCode: country?.code ?? '', year };
  const { data, isFetching } = useQuery({
    ...getHolidaysQuery(services, countryYear),
    enabled: !!country,
  });
  const holidays = data?.holidays ?? [];
  const openRegionList = () => setIsRegionListOpen(true);

  function createEntry(holiday: RegionHoliday): DatedEntry {
    const scope = t(holiday.isNationwide ? 'holidays.nationwide' : 'holidays.regional');
    const typeLabel = holiday.type === 'Public' ? undefined : t(`holidays.types.${holiday.type}`);
    return {
      startDate: holiday.date,
      endDate: holiday.date,
      names: getHolidayNames(countryYear.countryCode, holiday),
      detail: typeLabel ? `${scope} · ${typeLabel}` : scope,
      description: typeLabel,
    };
  }
  const entries = selectRegionHolidays(holidays, subdivision?.code).map(createEntry);

  function retryRequest() {
    const query = getHolidaysQuery(services, countryYear, { ignoresNetworkState: true });
    void queryClient.query({ ...query, staleTime: 0 });
  }

  function renderStateView() {
    if (entries.length > 0) return undefined;
    if (!country) {
      return (
        <StateView
          illustration="flag"
          message={t('holidays.countryNeeded')}
          action={{ label: t('holidays.chooseCountry'), onPress: openRegionList }}
        />
      );
    }
    if (!data || isFetching) {
      return <StateView illustration="flag" message={t('holidays.loading')} isLoading />;
    }
    if (data.failure === 'unavailable') {
      return (
        <StateView
          illustration="offline"
          message={t('holidays.unavailable')}
          detail={t('holidays.unavailableDetail')}
          action={{ label: t('common.retry'), onPress: retryRequest, testID: 'retry-button' }}
        />
      );
    }
    return (
      <StateView
        illustration="flag"
        message={t('datedEntries.noData')}
        detail={t('holidays.noDataDetail')}
      />
    );
  }

  function getRegionLabel(): string {
    if (!country) return t('holidays.regionLists.countries');
    if (!subdivision) return country.names[language];
    const fullLabel = `${country.names[language]} · ${subdivision.names[language]}`;
    return fullLabel.length <= MAX_FULL_LABEL_LENGTH ? fullLabel : subdivision.names[language];
  }

  const hidesRegionalHolidays =
    !subdivision &&
    !!country?.subdivisions.some(({ code }) =>
      holidays.some(({ subdivisionCodes }) => subdivisionCodes.includes(code)),
    );

  return (
    <>
      <DatedEntryScreen
        title={t('holidays.title')}
        year={year}
        onChangeYear={setYear}
        regionButton={{ label: getRegionLabel(), onPress: openRegionList }}
        entries={entries}
        stateView={renderStateView()}
        attribution={
          <AppText variant="detail" tone="textSecondary">
            {hidesRegionalHolidays && `${t('holidays.regionHint')} `}
            {t('holidays.attribution')}
          </AppText>
        }
        exportDescriptor={
          country && { kind: 'holidays', regionCode: (subdivision ?? country).code }
        }
        testID="holidays-screen"
      />
      {isRegionListOpen && (
        <HolidayRegionList scope="all" onClose={() => setIsRegionListOpen(false)} />
      )}
    </>
  );
}
