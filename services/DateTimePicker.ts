import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  confirmLabel: string;
  /** Read in the device's time zone. */
  value: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** A modal picker that is open for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
