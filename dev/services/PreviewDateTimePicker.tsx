import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import { Calendar, de, en, registerTranslation } from 'react-native-paper-dates';

import { AppTextInput } from '@/components/common/AppTextInput';
import { FormRow } from '@/components/common/FormRow';
import { Icon, type IconName } from '@/components/common/Icon';
import { PickerButtons } from '@/components/ui/PickerButtons';
import { ScrollColumn } from '@/components/ui/ScrollColumn';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/components/useFormatters';
import { getMinuteOfDay, isLocalDate, toInstantMs, toLocalDate } from '@/domain/localDate';
import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { useSettings } from '@/stores/settings';

import { PreviewTimeGrid } from './PreviewTimeGrid';

registerTranslation('en', en);
registerTranslation('de', de);

const MIN_YEAR = 1900;
const MAX_YEAR = 2100;
const INPUT_TEXTS = {
  en: {
    date: { label: 'Date', error: `Enter a date from ${MIN_YEAR} to ${MAX_YEAR} as YYYY-MM-DD.` },
    time: { label: 'Time', error: 'Enter a time such as 14:30 or 2:30 PM.' },
  },
  de: {
    date: {
      label: 'Datum',
      error: `Gib ein Datum von ${MIN_YEAR} bis ${MAX_YEAR} als JJJJ-MM-TT ein.`,
    },
    time: { label: 'Uhrzeit', error: 'Gib eine Uhrzeit wie 14:30 ein.' },
  },
};

/** In a browser, Paper's own icon has the role `img` but no accessible name. */
const PAPER_SETTINGS = {
  icon: ({ name, size }: { name: string; size: number }) => (
    <Icon name={name as IconName} size={size} />
  ),
};

/** `value` with the date or the time in `text`. Undefined if `text` is invalid. */
function parseInstantMs(text: string, { mode, value }: DateTimePickerProps): number | undefined {
  if (mode === 'time') {
    const time = moment.utc(text, ['HH:mm', 'H:mm', 'h:mm A'], true);
    if (!time.isValid()) return undefined;
    return toInstantMs(toLocalDate(value.getTime()), time.hours() * 60 + time.minutes());
  }
  const year = parseInt(text, 10);
  if (!isLocalDate(text) || year < MIN_YEAR || year > MAX_YEAR) return undefined;
  return toInstantMs(text, getMinuteOfDay(value.getTime()));
}

function PickerContent(props: DateTimePickerProps) {
  const { mode, confirmLabel, value, onConfirm, onDismiss } = props;
  const { language, formatTime } = useFormatters();
  const paperTheme = usePaperTheme();
  const startsOnMonday = useSettings((settings) => settings.firstWeekday === 'mon');
  const formatInstant = mode === 'date' ? toLocalDate : formatTime;
  const [text, setText] = useState<string>(formatInstant(value.getTime()));
  const [typedMs, setTypedMs] = useState(value.getTime());
  const selectedMs = parseInstantMs(text, props);
  const { label, error } = INPUT_TEXTS[language][mode];

  function changeText(newText: string) {
    setText(newText);
    setTypedMs(parseInstantMs(newText, props) ?? typedMs);
  }

  function confirmSelection() {
    if (selectedMs !== undefined) onConfirm(new Date(selectedMs));
  }

  return (
    <>
      <ScrollColumn>
        <FormRow label={label} error={selectedMs === undefined ? error : undefined}>
          <AppTextInput
            label={label}
            value={text}
            onChangeText={changeText}
            onSubmitEditing={confirmSelection}
            testID={`${mode}-picker-input`}
          />
        </FormRow>
        {mode === 'time' ? (
          <PreviewTimeGrid
            instantMs={selectedMs ?? typedMs}
            onChange={(instantMs) => setText(formatInstant(instantMs))}
          />
        ) : (
          <View style={styles.calendar}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <Calendar
                // Calendar scrolls to `date` only when it mounts.
                key={typedMs}
                mode="single"
                locale={language}
                startYear={MIN_YEAR}
                endYear={MAX_YEAR}
                startWeekOnMonday={startsOnMonday}
                date={new Date(selectedMs ?? typedMs)}
                onChange={({ date }) => date && setText(formatInstant(date.getTime()))}
              />
            </PaperProvider>
          </View>
        )}
      </ScrollColumn>
      <PickerButtons
        confirmLabel={confirmLabel}
        isConfirmDisabled={selectedMs === undefined}
        onConfirm={confirmSelection}
        onDismiss={onDismiss}
        confirmTestID={`${mode}-picker-confirm-button`}
      />
    </>
  );
}

/** Stands in for the native pickers, which have no web implementation. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  return (
    <Sheet title={props.title} onDismiss={props.onDismiss} testID={`${props.mode}-picker`}>
      <PickerContent {...props} />
    </Sheet>
  );
}

/** The height of a month that spans six weeks. */
const CALENDAR_HEIGHT = 436;

const styles = StyleSheet.create({ calendar: { height: CALENDAR_HEIGHT } });
