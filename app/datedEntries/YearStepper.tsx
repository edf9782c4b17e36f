import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/common/AppButton';
import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/layout';

const MIN_YEAR = 1900;
const MAX_YEAR = 2200;

interface YearStepperProps {
  year: number;
  onChangeYear: (year: number) => void;
  /** Takes the free width of its row. */
  isFlexible: boolean;
}

export function YearStepper({ year, onChangeYear, isFlexible }: YearStepperProps) {
  const { t } = useTranslation();

  function selectYear(selectedYear: number) {
    onChangeYear(selectedYear);
    // A native `Text` ignores `aria-live`.
    AccessibilityInfo.announceForAccessibility(String(selectedYear));
  }

  return (
    <View style={[styles.stepper, isFlexible && styles.flexible]}>
      <AppButton
        icon="chevron-left"
        label={t('datedEntries.previousYear')}
        isIconOnly
        isDisabled={year <= MIN_YEAR}
        onPress={() => selectYear(year - 1)}
        testID="previous-year-button"
      />
      <AppText weight="semibold" aria-live="polite" testID="list-year">
        {year}
      </AppText>
      <AppButton
        icon="chevron-right"
        label={t('datedEntries.nextYear')}
        isIconOnly
        isDisabled={year >= MAX_YEAR}
        onPress={() => selectYear(year + 1)}
        testID="next-year-button"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.large,
  },
  flexible: { flex: 1 },
});
