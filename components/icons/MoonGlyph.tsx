import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/components/theme/theme';
import type { MoonPhase } from '@/domain/dayAnnotations';

const ILLUMINATED_COLOR = '#FFF1C2';
/** The illuminated area as seen from the northern hemisphere, which is the calendar convention. */
const ILLUMINATED_PATHS: Record<MoonPhase, string | undefined> = {
  new: undefined,
  firstQuarter: 'M12 1A11 11 0 0 1 12 23Z',
  full: 'M12 1A11 11 0 0 1 12 23A11 11 0 0 1 12 1Z',
  lastQuarter: 'M12 1A11 11 0 0 0 12 23Z',
};

export function MoonGlyph({ phase, size }: { phase: MoonPhase; size: number }) {
  const theme = useTheme();
  const illuminatedPath = ILLUMINATED_PATHS[phase];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Circle
        cx={12}
        cy={12}
        r={11}
        fill={theme.isDark ? theme.backgroundGradient[1] : theme.text}
      />
      {!!illuminatedPath && <Path d={illuminatedPath} fill={ILLUMINATED_COLOR} />}
      <Circle cx={12} cy={12} r={11} fill="none" stroke={theme.text} strokeWidth={1.5} />
    </Svg>
  );
}
