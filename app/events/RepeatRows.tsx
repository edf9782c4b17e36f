import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/common/AppButton';
import { FormControl } from '@/components/common/FormControl';
import { FormRow } from '@/components/common/FormRow';
import { Icon } from '@/components/common/Icon';
import { SelectRow } from '@/components/common/SelectRow';
import { OptionList } from '@/components/ui/OptionList';
import { DatePickerDialog } from '@/components/ui/PickerDialogs';
import { useShortDateFormat } from '@/components/useShortDateFormat';
import { getTimingDates } from '@/domain/calendarEvent';
import { getSkippedPeriods, RECURRENCE_PRESETS } from '@/domain/draftRecurrence';
import type { LocalDate } from '@/domain/localDate';
import { useServices } from '@/services/Services';

import { formatRule } from './eventLabels';
import type { EventEditor } from './useEventEditor';

const NO_PRESET_INDEX = -1;

/** The rule of a new event and, once it repeats, its end date. */
export function RepeatRows({ editor, error }: { editor: EventEditor; error?: string }) {
  const { t } = useTranslation();
  const { calendarStore } = useServices();
  const formatShortDate = useShortDateFormat();
  const [overlay, setOverlay] = useState<'ruleList' | 'endDatePicker'>();
  const { draft, edits, changeDraft } = editor;
  const { recurrence, timing } = draft;
  const { startDate } = getTimingDates(timing);
  const skippedPeriods = recurrence && getSkippedPeriods(recurrence, startDate);
  const isEndRequired = calendarStore.requiresAllDaySeriesEndDate && timing.kind === 'allDay';
  const isEndRemovable = !!recurrence?.endDate && !isEndRequired;
  const endText = recurrence?.endDate
    ? formatShortDate(recurrence.endDate)
    : t('events.repeat.noEnd');
  const closeOverlay = () => setOverlay(undefined);

  function selectPreset(presetIndex: number) {
    const preset = RECURRENCE_PRESETS[presetIndex];
    changeDraft({ recurrence: preset && { ...preset, endDate: edits.recurrence?.endDate } });
    closeOverlay();
  }

  function changeEndDate(endDate: LocalDate | undefined) {
    changeDraft({ recurrence: recurrence && { ...recurrence, endDate } });
    closeOverlay();
  }

  return (
    <>
      <SelectRow
        label={t('events.fields.repeat')}
        value={recurrence ? formatRule(recurrence) : t('events.repeat.never')}
        hint={skippedPeriods && t(`events.repeat.${skippedPeriods}`)}
        onPress={() => setOverlay('ruleList')}
        testID="event-repeat-button"
      />
      {recurrence && (
        <FormRow
          label={t('events.fields.seriesEnd')}
          hint={isEndRequired ? t('events.repeat.endRequired') : undefined}
          error={error}
        >
          <FormControl
            role="button"
            aria-label={`${t('events.repeat.pickEnd')}: ${endText}`}
            text={endText}
            onPress={() => setOverlay('endDatePicker')}
            testID="event-series-end-button"
          >
            {!isEndRemovable && <Icon name="chevron-down" size={18} />}
          </FormControl>
          {isEndRemovable && (
            <AppButton
              isIconOnly
              variant="plain"
              icon="close"
              label={t('events.repeat.removeEnd')}
              onPress={() => changeEndDate(undefined)}
            />
          )}
        </FormRow>
      )}
      {overlay === 'ruleList' && (
        <OptionList
          title={t('events.fields.repeat')}
          options={[
            { value: NO_PRESET_INDEX, label: t('events.repeat.never') },
            ...RECURRENCE_PRESETS.map((preset, index) => ({
              value: index,
              label: formatRule(preset),
            })),
          ]}
          selectedValue={RECURRENCE_PRESETS.findIndex(
            ({ frequency, interval }) =>
              frequency === recurrence?.frequency && interval === recurrence.interval,
          )}
          onSelect={selectPreset}
          onDismiss={closeOverlay}
        />
      )}
      {overlay === 'endDatePicker' && (
        <DatePickerDialog
          title={t('events.repeat.pickEnd')}
          initialValue={recurrence?.endDate ?? startDate}
          onConfirm={changeEndDate}
          onDismiss={closeOverlay}
        />
      )}
    </>
  );
}
