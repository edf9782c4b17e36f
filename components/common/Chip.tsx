import { View } from 'react-native';

import { createStylesHook } from '@/components/theme/theme';
import { BORDER_RADIUS, SPACING } from '@/constants/layout';

import { AppText } from './AppText';

interface ChipProps {
  label: string;
  isFilled?: boolean;
  testID?: string;
}

export function Chip({ label, isFilled, testID }: ChipProps) {
  const styles = useStyles();
  return (
    <View style={[styles.chip, isFilled && styles.filled]}>
      <AppText
        variant="detail"
        weight="semibold"
        tone={isFilled ? 'surface' : 'text'}
        testID={testID}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((theme) => ({
  chip: {
    paddingHorizontal: SPACING.medium,
    paddingTop: 3,
    paddingBottom: 2,
    borderWidth: 1,
    borderColor: theme.text,
    borderRadius: BORDER_RADIUS,
  },
  filled: { backgroundColor: theme.text },
}));
