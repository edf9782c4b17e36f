import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar, de, en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';

import { AppButton } from '@/components/common/AppButton';
import { AppTextInput } from '@/components/common/AppTextInput';
import { FormRow } from '@/components/common/FormRow';
import { ActionBar } from '@/components/ui/ActionBar';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/components/useFormatters';
import { getMinuteOfDay, isLocalDate, toInstantMs, toLocalDate } from '@/domain/localDate';
import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { useSettings } from '@/stores/settings';

registerTranslation('en', en);
registerTranslation('de', de);

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
const DATE_INPUT_TEXTS = {
  en: { label: 'Date', error: `Enter a date from ${MIN_YEAR} to ${MAX_YEAR} as YYYY-MM-DD.` },
  de: {
    label: 'Datum',
    error: `Gib ein Datum von ${MIN_YEAR} bis ${MAX_YEAR} als JJJJ-MM-TT ein.`,
  },
};

function DatePickerContent({ confirmLabel, value, onConfirm, onDismiss }: DateTimePickerProps) {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const startsOnMonday = useSettings((settings) => settings.firstWeekday === 'mon');
  const [text, setText] = useState<string>(toLocalDate(value.getTime()));
  const [typedValue, setTypedValue] = useState(value);
  const selectedValue = parseDate(text);
  const { label, error } = DATE_INPUT_TEXTS[language];

  function parseDate(dateText: string): Date | undefined {
    const year = parseInt(dateText, 10);
    if (!isLocalDate(dateText) || year < MIN_YEAR || year > MAX_YEAR) return undefined;
    return new Date(toInstantMs(dateText, getMinuteOfDay(value.getTime())));
  }

  function changeText(newText: string) {
    setText(newText);
    setTypedValue(parseDate(newText) ?? typedValue);
  }

  function confirmSelection() {
    if (selectedValue) onConfirm(selectedValue);
  }

  return (
    <>
      <FormRow label={label} error={selectedValue ? undefined : error}>
        <AppTextInput
          label={label}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={confirmSelection}
          testID="date-picker-input"
        />
      </FormRow>
      <View style={styles.calendar}>
        <Calendar
          // Calendar scrolls to `date` only when it mounts.
          key={typedValue.getTime()}
          mode="single"
          locale={language}
          startYear={MIN_YEAR}
          endYear={MAX_YEAR}
          startWeekOnMonday={startsOnMonday}
          date={selectedValue ?? typedValue}
          onChange={({ date }) => date && setText(toLocalDate(date.getTime()))}
        />
      </View>
      <ActionBar>
        <AppButton isFlexible label={t('common.cancel')} onPress={onDismiss} />
        <AppButton
          isFlexible
          variant="filled"
          label={confirmLabel}
          isDisabled={!selectedValue}
          onPress={confirmSelection}
          testID="date-picker-confirm-button"
        />
      </ActionBar>
    </>
  );
}

/** Stands in for the native pickers, which have no web implementation. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, confirmLabel, value, onConfirm, onDismiss } = props;
  const { t } = useTranslation();
  const { language } = useFormatters();
  const uses24HourClock = useSettings((settings) => settings.timeFormat === 'h24');
  if (mode === 'date') {
    return (
      <Sheet title={title} onDismiss={onDismiss} testID="date-picker">
        <DatePickerContent {...props} />
      </Sheet>
    );
  }
  return (
    <TimePickerModal
      visible
      locale={language}
      label={title}
      confirmLabel={confirmLabel}
      cancelLabel={t('common.cancel')}
      use24HourClock={uses24HourClock}
      hours={value.getHours()}
      minutes={value.getMinutes()}
      onDismiss={onDismiss}
      onConfirm={({ hours, minutes }) =>
        onConfirm(new Date(toInstantMs(toLocalDate(value.getTime()), hours * 60 + minutes)))
      }
    />
  );
}

const styles = StyleSheet.create({ calendar: { height: 380, flexShrink: 1 } });
