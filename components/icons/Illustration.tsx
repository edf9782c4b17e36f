import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/components/theme/theme';

/** Path data in a 120 × 120 box: filled `shapes`, then `lines`, then filled `accents`. */
const DRAWINGS = {
  diary: {
    shapes:
      'M60 38C50 31 34 30 20 33V86C34 83 50 84 60 91C70 84 86 83 100 86V33C86 30 70 31 60 38Z',
    lines:
      'M60 38V91M29 46C37 45 45 46 52 49M29 58C37 57 45 58 52 61M29 70C37 69 45 70 52 73M68 73C75 70 83 69 91 70',
    accents: 'M78 26H90V58L84 52L78 58Z',
  },
  lock: {
    shapes: 'M39 54H81A5 5 0 0 1 86 59V88A5 5 0 0 1 81 93H39A5 5 0 0 1 34 88V59A5 5 0 0 1 39 54Z',
    lines: 'M44 54V43A16 16 0 0 1 76 43V54',
    accents: 'M57 75A6 6 0 1 1 63 75V83H57Z',
  },
  cake: {
    shapes: 'M36 58H84A6 6 0 0 1 90 64V90H30V64A6 6 0 0 1 36 58Z',
    lines:
      'M22 90H98M30 70Q37 80 45 71Q52 80 60 71Q68 80 75 71Q83 80 90 70M45 58V46M60 58V42M75 58V46',
    accents:
      'M45 30Q53 42 45 42Q37 42 45 30ZM60 26Q68 38 60 38Q52 38 60 26ZM75 30Q83 42 75 42Q67 42 75 30Z',
  },
  flag: {
    shapes: 'M38 32C54 22 70 42 90 32V68C70 78 54 58 38 68Z',
    lines: 'M38 26V96M28 96H48',
    accents: 'M64 41L67 47L73 48L68.5 52.5L70 59L64 56L58 59L59.5 52.5L55 48L61 47Z',
  },
  school: {
    shapes: 'M38 58V78C50 90 70 90 82 78V58L60 68ZM60 32L100 50L60 68L20 50Z',
    lines: 'M60 50L92 56V72',
    accents: 'M89 72H95L97 86H87Z',
  },
  moon: {
    shapes: 'M54 28A33 33 0 1 0 91 70A27 27 0 0 1 54 28Z',
    lines: 'M94 48V56M90 52H98',
    accents: 'M76 30L79 38L87 41L79 44L76 52L73 44L65 41L73 38Z',
  },
  note: {
    shapes: 'M37 26H70L88 44V90A5 5 0 0 1 83 95H37A5 5 0 0 1 32 90V31A5 5 0 0 1 37 26Z',
    lines: 'M70 26V44H88M43 58H77M43 69H77M43 80H63',
    accents: 'M42 22H53V47L47.5 42L42 47Z',
  },
  search: {
    shapes: 'M28 54A26 26 0 1 0 80 54A26 26 0 1 0 28 54Z',
    lines: 'M73 73L79 79M42 48H66M42 59H58',
    accents: 'M82 75L98 91L91 98L75 82Z',
  },
  offline: {
    shapes: 'M38 82A17 17 0 0 1 37 48A24 24 0 0 1 83 51A15.5 15.5 0 0 1 84 82Z',
    lines: 'M44 92H50M57 92H63M70 92H76',
    accents: 'M53 52L60 59L67 52L70 55L63 62L70 69L67 72L60 65L53 72L50 69L57 62L50 55Z',
  },
  warning: {
    shapes: 'M56 28Q60 22 64 28L96 84Q99 90 92 90H28Q21 90 24 84Z',
    lines: 'M40 99H80',
    accents: 'M56.5 46H63.5L62 70H58ZM56 78A4 4 0 1 0 64 78A4 4 0 1 0 56 78Z',
  },
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name, size = 132 }: { name: IllustrationName; size?: number }) {
  const theme = useTheme();
  const { shapes, lines, accents } = DRAWINGS[name];
  const outline = {
    stroke: theme.text,
    strokeWidth: 2,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={58} fill={theme.tint} />
        <Path d={shapes} fill={theme.surface} {...outline} />
        <Path d={lines} fill="none" {...outline} />
        <Path d={accents} fill={theme.accent} />
      </Svg>
    </View>
  );
}
