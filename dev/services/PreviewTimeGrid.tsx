import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Section } from '@/components/common/Section';
import { createStylesHook } from '@/components/theme/theme';
import { useFormatters } from '@/components/useFormatters';
import { BORDER_RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { getMinuteOfDay, padNumber, toInstantMs, toLocalDate } from '@/domain/localDate';

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const TITLES = { en: { hour: 'Hour', minute: 'Minute' }, de: { hour: 'Stunde', minute: 'Minute' } };

interface NumberGridProps {
  title: string;
  values: number[];
  selectedValue: number;
  formatValue: (value: number) => string;
  onSelect: (value: number) => void;
}

function NumberGrid({ title, values, selectedValue, formatValue, onSelect }: NumberGridProps) {
  const styles = useStyles();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {values.map((value) => (
          <Pressable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.cell,
              pressed && styles.pressed,
              value === selectedValue && styles.selected,
            ]}
          >
            <AppText
              variant="detail"
              weight="medium"
              tone={value === selectedValue ? 'surface' : 'text'}
            >
              {formatValue(value)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </Section>
  );
}

interface PreviewTimeGridProps {
  instantMs: number;
  onChange: (instantMs: number) => void;
}

/** Replaces the dial of react-native-paper-dates, which logs a native-driver warning in a browser. */
export function PreviewTimeGrid({ instantMs, onChange }: PreviewTimeGridProps) {
  const { language, formatTime } = useFormatters();
  const selectedHour = Math.floor(getMinuteOfDay(instantMs) / 60);
  const selectedMinute = getMinuteOfDay(instantMs) % 60;
  const getInstantMs = (hour: number, minute: number) =>
    toInstantMs(toLocalDate(instantMs), hour * 60 + minute);
  return (
    <>
      <NumberGrid
        title={TITLES[language].hour}
        values={HOURS}
        selectedValue={selectedHour}
        formatValue={(hour) => formatTime(getInstantMs(hour, 0)).replace(':00', '')}
        onSelect={(hour) => onChange(getInstantMs(hour, selectedMinute))}
      />
      <NumberGrid
        title={TITLES[language].minute}
        values={MINUTES}
        selectedValue={selectedMinute}
        formatValue={(minute) => `:${padNumber(minute)}`}
        onSelect={(minute) => onChange(getInstantMs(selectedHour, minute))}
      />
    </>
  );
}

const useStyles = createStylesHook((theme) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: BORDER_RADIUS,
    backgroundColor: theme.tint,
  },
  cell: {
    flexGrow: 1,
    flexBasis: '16%',
    minWidth: TOUCH_TARGET_SIZE * theme.fontScale,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: BORDER_RADIUS,
  },
  pressed: { backgroundColor: theme.strongTint },
  selected: { backgroundColor: theme.text },
}));
