import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { FormControl } from '@/components/common/FormControl';
import { FormRow } from '@/components/common/FormRow';
import { Icon } from '@/components/common/Icon';
import { createStylesHook } from '@/components/theme/theme';
import { OptionList } from '@/components/ui/OptionList';
import { useFormatters } from '@/components/useFormatters';
import { getOffsetChoices, MAX_REMINDER_COUNT, replaceOffset } from '@/domain/reminders';

import { formatReminder } from './eventLabels';
import { TextRow } from './TextRows';
import type { EventEditor } from './useEventEditor';

/** A reminder's offset, or `none` for the absence of a reminder. */
type ReminderValue = number | 'none';

function toOffset(value: ReminderValue | undefined): number | undefined {
  return value === 'none' ? undefined : value;
}

interface ReminderRowProps {
  editor: EventEditor;
  isScheduleLocked: boolean;
}

/** One line per reminder. A line opens the list that changes or removes it. */
export function ReminderRow({ editor, isScheduleLocked }: ReminderRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const [editedValue, setEditedValue] = useState<ReminderValue>();
  const { draft, changeDraft, isNew, storedEvent, otherAlarmCount } = editor;
  const { alarmOffsets, timing } = draft;
  const label = t('events.fields.reminder');
  if (!isNew && !storedEvent?.details) {
    return <TextRow label={label} value={storedEvent?.readError ? '—' : t('common.loading')} />;
  }

  const hasLockedAlarms = !isNew && !storedEvent?.details?.canEditAlarms;
  const isLocked = hasLockedAlarms || isScheduleLocked;
  const canAdd = !isLocked && alarmOffsets.length + otherAlarmCount < MAX_REMINDER_COUNT;
  const values: ReminderValue[] = alarmOffsets.length > 0 ? alarmOffsets : ['none'];
  const choices = getOffsetChoices(timing.kind, alarmOffsets, toOffset(editedValue));
  const keptHint =
    otherAlarmCount > 0 ? t('events.reminders.othersKept', { count: otherAlarmCount }) : undefined;

  function formatValue(value: ReminderValue): string {
    return value === 'none'
      ? t('events.reminders.none')
      : formatReminder(value, timing.kind, formatters);
  }

  function selectValue(value: ReminderValue) {
    changeDraft({
      alarmOffsets: replaceOffset(alarmOffsets, toOffset(editedValue), toOffset(value)),
    });
    setEditedValue(undefined);
  }

  function renderLine(value: ReminderValue) {
    const hasOnlyOtherAlarms = value === 'none' && otherAlarmCount > 0;
    const text = hasOnlyOtherAlarms ? t('events.reminders.setElsewhere') : formatValue(value);
    return (
      <View key={value} style={styles.line}>
        <FormControl
          role="button"
          aria-label={`${label}: ${text}`}
          text={text}
          disabled={isLocked}
          onPress={() => setEditedValue(value)}
          testID="event-reminder-button"
        >
          <Icon name={isLocked ? 'lock-outline' : 'chevron-down'} size={18} />
        </FormControl>
      </View>
    );
  }

  return (
    <FormRow label={label} hint={hasLockedAlarms ? t('events.reminders.locked') : keptHint}>
      <View style={styles.lines}>{values.map(renderLine)}</View>
      {canAdd && alarmOffsets.length > 0 && (
        <AppButton
          isIconOnly
          variant="plain"
          icon="bell-plus-outline"
          label={t('events.reminders.add')}
          onPress={() => setEditedValue('none')}
          style={styles.addButton}
          testID="add-reminder-button"
        />
      )}
      {editedValue !== undefined && (
        <OptionList<ReminderValue>
          title={label}
          subtitle={t('events.reminders.deliveredBy')}
          options={(['none', ...choices] as const).map((value) => ({
            value,
            label: formatValue(value),
          }))}
          selectedValue={editedValue}
          onSelect={selectValue}
          onDismiss={() => setEditedValue(undefined)}
        />
      )}
    </FormRow>
  );
}

const useStyles = createStylesHook((theme) => ({
  lines: { flex: 1 },
  line: { minHeight: 49, flexDirection: 'row' },
  addButton: { alignSelf: 'stretch', borderRadius: 0, borderLeftColor: theme.strongTint },
}));
