import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';

import { FormRow } from './FormRow';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** A form row with two or three choices. */
export function SegmentedRow<Value extends string>({
  hint,
  ...controlProps
}: Omit<SegmentedControlProps<Value>, 'style'> & { hint?: string }) {
  return (
    <FormRow label={controlProps.label} hint={hint}>
      <SegmentedControl {...controlProps} style={styles.control} />
    </FormRow>
  );
}

const styles = StyleSheet.create({ control: { padding: SPACING.small } });
