import CommunityPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useTheme } from '@/components/theme/theme';
import { useFormatters } from '@/components/useFormatters';
import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { useSettings } from '@/stores/settings';

import { PickerButtons } from './PickerButtons';
import { ScrollColumn } from './ScrollColumn';
import { Sheet } from './Sheet';

/** The inline calendar has a fixed width of about 330 points, and the sheet's margins add 42. */
const MIN_INLINE_CALENDAR_WINDOW_WIDTH = 372;

/** Opens Android's own date or time dialog. */
export function AndroidDateTimePicker({
  mode,
  confirmLabel,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);
  const cancelLabel = t('common.cancel');

  useEffect(() => {
    const { firstWeekday, timeFormat } = useSettings.getState();
    let isOpen = true;
    function closeDialog(selectedValue?: Date) {
      if (!isOpen) return;
      isOpen = false;
      if (selectedValue) handleConfirm(selectedValue);
      else handleDismiss();
    }

    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: timeFormat === 'h24',
      // The module counts from 0 for Sunday, and adds 1 for java.util.Calendar.
      firstDayOfWeek: firstWeekday === 'sun' ? 0 : 1,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, selectedValue) => closeDialog(selectedValue),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });
    return () => {
      // While a dialog of `mode` exists, a further `open` call never reports a result.
      if (isOpen) DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
      isOpen = false;
    };
  }, [mode, value, confirmLabel, cancelLabel]);

  return null;
}

/** Shows iOS's inline calendar or time wheel in a sheet. */
export function IosDateTimePicker({
  mode,
  title,
  confirmLabel,
  value,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const theme = useTheme();
  const { language } = useFormatters();
  const [selectedValue, setSelectedValue] = useState(value);
  const fitsCalendar = useWindowDimensions().width >= MIN_INLINE_CALENDAR_WINDOW_WIDTH;
  // UIDatePicker takes the hour cycle and the first weekday only from its locale.
  const locale = useSettings(({ firstWeekday, timeFormat }) => {
    if (mode === 'time') return timeFormat === 'h12' ? 'en_US' : 'en_GB';
    return `${language}_${firstWeekday === 'sun' ? 'US' : 'DE'}`;
  });

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <ScrollColumn contentContainerStyle={styles.content}>
        <CommunityPicker
          mode={mode}
          display={mode === 'date' && fitsCalendar ? 'inline' : 'spinner'}
          value={selectedValue}
          locale={locale}
          accentColor={theme.accent}
          textColor={theme.text}
          themeVariant={theme.isDark ? 'dark' : 'light'}
          onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
          testID="native-picker"
        />
      </ScrollColumn>
      <PickerButtons
        confirmLabel={confirmLabel}
        onConfirm={() => onConfirm(selectedValue)}
        onDismiss={onDismiss}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center' } });
