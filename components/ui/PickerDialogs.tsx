import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMinuteOfDay, toInstantMs, toLocalDate, type LocalDate } from '@/domain/localDate';
import { toReferenceInstantMs } from '@/domain/wallClock';
import { useServices } from '@/services/Services';

const NOON_MINUTE = 12 * 60;

interface PickerDialogProps<Value> {
  title: string;
  /** The default is "OK". */
  confirmLabel?: string;
  initialValue: Value;
  /** The caller unmounts the dialog after either callback. */
  onConfirm: (value: Value) => void;
  onDismiss: () => void;
}

export function DatePickerDialog({
  initialValue,
  onConfirm,
  ...props
}: PickerDialogProps<LocalDate>) {
  return (
    <InstantPickerDialog
      {...props}
      mode="date"
      initialValue={toInstantMs(initialValue, NOON_MINUTE)}
      onConfirm={(instantMs) => onConfirm(toLocalDate(instantMs))}
    />
  );
}

/** The value is a minute of the day, from 0 to 1439. */
export function TimePickerDialog({ initialValue, onConfirm, ...props }: PickerDialogProps<number>) {
  return (
    <InstantPickerDialog
      {...props}
      mode="time"
      initialValue={toReferenceInstantMs(initialValue)}
      onConfirm={(instantMs) => onConfirm(getMinuteOfDay(instantMs))}
    />
  );
}

function InstantPickerDialog({
  initialValue,
  confirmLabel,
  onConfirm,
  ...props
}: PickerDialogProps<number> & { mode: 'date' | 'time' }) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [value] = useState(() => new Date(initialValue));
  return (
    <DateTimePicker
      {...props}
      value={value}
      confirmLabel={confirmLabel ?? t('common.ok')}
      onConfirm={(instant) => onConfirm(instant.getTime())}
    />
  );
}
