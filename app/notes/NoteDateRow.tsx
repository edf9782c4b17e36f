import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { FormControl } from '@/components/common/FormControl';
import { FormRow } from '@/components/common/FormRow';
import { Icon } from '@/components/common/Icon';
import { DatePickerDialog } from '@/components/ui/PickerDialogs';
import { useShortDateFormat } from '@/components/useShortDateFormat';
import type { LocalDate } from '@/domain/localDate';
import { useToday } from '@/stores/clock';

interface NoteDateRowProps {
  date: LocalDate | undefined;
  onChange: (date: LocalDate | undefined) => void;
}

export function NoteDateRow({ date, onChange }: NoteDateRowProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = t('notes.editor.dateLabel');
  const formatShortDate = useShortDateFormat();
  const value = date ? formatShortDate(date) : t('notes.editor.noDate');
  return (
    <FormRow label={label}>
      <FormControl
        role="button"
        aria-label={`${label}: ${value}`}
        text={value}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
        testID="note-date-button"
      >
        {!date && <Icon name="calendar-plus" size={20} />}
      </FormControl>
      {date && (
        <AppButton
          variant="plain"
          icon="close"
          isIconOnly
          label={t('notes.editor.removeDate')}
          onPress={() => onChange(undefined)}
        />
      )}
      {isPickerOpen && (
        <DatePickerDialog
          title={label}
          initialValue={date ?? today}
          onConfirm={(pickedDate) => {
            setIsPickerOpen(false);
            if (pickedDate !== date) onChange(pickedDate);
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </FormRow>
  );
}
