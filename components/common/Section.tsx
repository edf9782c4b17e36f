import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { AppText } from './AppText';

/** A heading above a group of rows. Without `children` it is a heading within a list. */
export function Section({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View style={styles.section}>
      <AppText
        role="heading"
        variant="detail"
        weight="semibold"
        tone="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.small },
  title: { paddingHorizontal: SPACING.tiny, paddingTop: SPACING.medium },
});
