import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/components/theme/theme';

const GRADIENT_START = { x: 0, y: 0 };
const GRADIENT_END = { x: 0.5, y: 1 };

export function Background({ children }: { children: ReactNode }) {
  const { backgroundGradient } = useTheme();
  return (
    <LinearGradient
      colors={backgroundGradient}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={styles.background}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
