import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { ColorDot } from '@/components/common/ColorDot';
import { FormRow, type FormRowProps } from '@/components/common/FormRow';
import { useFormatters } from '@/components/useFormatters';
import { useShortDateFormat } from '@/components/useShortDateFormat';
import { SPACING } from '@/constants/layout';
import type { EventTiming } from '@/domain/calendarEvent';
import { getBoundary } from '@/domain/draftTiming';

interface TextRowProps extends FormRowProps {
  value: string;
  /** The colour of a dot before `value`. */
  color?: string;
}

/** A form row whose value can be read and copied, but not changed. */
export function TextRow({ value, color, ...rowProps }: TextRowProps) {
  return (
    <FormRow {...rowProps}>
      <View style={styles.content}>
        {!!color && <ColorDot color={color} />}
        <AppText selectable style={styles.value}>
          {value}
        </AppText>
      </View>
    </FormRow>
  );
}

export function TimingTextRows({ timing }: { timing: EventTiming }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const formatShortDate = useShortDateFormat();
  return (['start', 'end'] as const).map((boundary) => {
    const { date, instantMs } = getBoundary(timing, boundary);
    const time = instantMs === undefined ? t('common.allDay') : formatTime(instantMs);
    return (
      <TextRow
        key={boundary}
        label={t(`events.fields.${boundary}`)}
        value={`${formatShortDate(date)} · ${time}`}
      />
    );
  });
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingVertical: 13,
  },
  value: { flex: 1, minWidth: 0 },
});
