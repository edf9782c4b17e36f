import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { FormRow } from '@/components/common/FormRow';
import { createStylesHook } from '@/components/theme/theme';
import { DatePickerDialog, TimePickerDialog } from '@/components/ui/PickerDialogs';
import { useFormatters } from '@/components/useFormatters';
import { useShortDateFormat } from '@/components/useShortDateFormat';
import { BORDER_RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import type { EventTiming } from '@/domain/calendarEvent';
import { getBoundary, type TimingBoundary, type WallClockChange } from '@/domain/draftTiming';
import { getMinuteOfDay } from '@/domain/localDate';

interface BoundaryRowProps {
  boundary: TimingBoundary;
  timing: EventTiming;
  error?: string;
  onChange: (change: WallClockChange) => void;
}

/** The date and, for a timed event, the time of the start or the end. Each opens its picker. */
export function BoundaryRow({ boundary, timing, error, onChange }: BoundaryRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatters();
  const formatShortDate = useShortDateFormat();
  const [pickerMode, setPickerMode] = useState<'date' | 'time'>();
  const { date, instantMs } = getBoundary(timing, boundary);
  const dateLabel = t(`events.pickers.${boundary}.date`);
  const timeLabel = t(`events.pickers.${boundary}.time`);

  function openPicker(mode: 'date' | 'time') {
    Keyboard.dismiss();
    setPickerMode(mode);
  }

  function closePicker(change?: WallClockChange) {
    setPickerMode(undefined);
    if (change) onChange(change);
  }

  return (
    <FormRow label={t(`events.fields.${boundary}`)} error={error}>
      <View style={styles.controls}>
        <Pressable
          role="button"
          aria-label={`${dateLabel}: ${formatShortDate(date)}`}
          onPress={() => openPicker('date')}
          style={({ pressed }) => [styles.control, styles.date, pressed && styles.pressed]}
          testID={`event-${boundary}-date-button`}
        >
          <AppText>{formatShortDate(date)}</AppText>
        </Pressable>
        {instantMs !== undefined && (
          <Pressable
            role="button"
            aria-label={`${timeLabel}: ${formatTime(instantMs)}`}
            onPress={() => openPicker('time')}
            style={({ pressed }) => [styles.control, pressed && styles.pressed]}
            testID={`event-${boundary}-time-button`}
          >
            <View style={styles.timeOutline}>
              <AppText variant="label" weight="semibold">
                {formatTime(instantMs)}
              </AppText>
            </View>
          </Pressable>
        )}
      </View>
      {pickerMode === 'date' && (
        <DatePickerDialog
          title={dateLabel}
          initialValue={date}
          onConfirm={(pickedDate) => closePicker({ date: pickedDate })}
          onDismiss={() => closePicker()}
        />
      )}
      {pickerMode === 'time' && instantMs !== undefined && (
        <TimePickerDialog
          title={timeLabel}
          initialValue={getMinuteOfDay(instantMs)}
          onConfirm={(minuteOfDay) => closePicker({ minuteOfDay })}
          onDismiss={() => closePicker()}
        />
      )}
    </FormRow>
  );
}

const useStyles = createStylesHook((theme) => ({
  controls: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
  },
  control: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.large,
    paddingVertical: SPACING.small,
  },
  date: { flexGrow: 1, paddingRight: 0 },
  pressed: { backgroundColor: theme.tint },
  timeOutline: {
    paddingHorizontal: SPACING.medium,
    paddingTop: 5,
    paddingBottom: 3,
    borderWidth: 1,
    borderColor: theme.text,
    borderRadius: BORDER_RADIUS,
  },
}));
