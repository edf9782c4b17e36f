import CommunityPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { useTheme } from '@/components/theme/theme';
import { useFormatters } from '@/components/useFormatters';
import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { useSettings } from '@/stores/settings';

import { ActionBar } from './ActionBar';
import { ScrollColumn } from './ScrollColumn';
import { Sheet } from './Sheet';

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
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: timeFormat === 'h24',
      firstDayOfWeek: firstWeekday === 'sun' ? 0 : 1,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (_event, selectedValue) => handleConfirm(selectedValue),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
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
  const { t } = useTranslation();
  const theme = useTheme();
  const { language } = useFormatters();
  const [selectedValue, setSelectedValue] = useState(value);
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
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          locale={locale}
          accentColor={theme.accent}
          textColor={theme.text}
          themeVariant={theme.isDark ? 'dark' : 'light'}
          onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
          testID="native-picker"
        />
      </ScrollColumn>
      <ActionBar>
        <AppButton isFlexible label={t('common.cancel')} onPress={onDismiss} />
        <AppButton
          isFlexible
          variant="filled"
          label={confirmLabel}
          onPress={() => onConfirm(selectedValue)}
        />
      </ActionBar>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { alignItems: 'center' } });
