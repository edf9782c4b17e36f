import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { createStylesHook } from '@/components/theme/theme';
import { BORDER_RADIUS, SPACING } from '@/constants/layout';

import type { AdditionProgress } from './useAddToCalendar';

export function AdditionProgressView({ operation, completedCount, totalCount }: AdditionProgress) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`datedEntries.add.progress.${operation}`, {
    position: completedCount + 1,
    totalCount,
  });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.progress}
    >
      <AppText>{label}</AppText>
      <View style={styles.track}>
        <View style={[styles.indicator, { width: `${(completedCount / totalCount) * 100}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  progress: { gap: SPACING.large, paddingBottom: SPACING.large },
  track: { borderRadius: BORDER_RADIUS, backgroundColor: theme.strongTint, overflow: 'hidden' },
  indicator: { height: 10, backgroundColor: theme.text },
}));
