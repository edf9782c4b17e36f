import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '@/components/theme/theme';

interface ScanProgressProps {
  monthCount: number;
  pendingMonthCount: number;
}

/** Drawn in the gap below the screen's heading, so the results do not move when it disappears. */
export function ScanProgress({ monthCount, pendingMonthCount }: ScanProgressProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const readMonthCount = monthCount - pendingMonthCount;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('search.scanning')}
      aria-valuemin={0}
      aria-valuemax={monthCount}
      aria-valuenow={readMonthCount}
      testID="search-progress"
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${(100 * readMonthCount) / monthCount}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  track: {
    position: 'absolute',
    top: -5,
    left: 0,
    right: 0,
    borderRadius: 2,
    backgroundColor: theme.strongTint,
  },
  indicator: { height: 3, borderRadius: 2, backgroundColor: theme.text },
}));
