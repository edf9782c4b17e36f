import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { FormRow } from './FormRow';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

/** The window width at which three segments fit on one line beside the label. */
const MIN_INLINE_WIDTH = 370;

/** A form row with two or three choices. */
export function SegmentedRow<Value extends string>({
  hint,
  ...controlProps
}: SegmentedControlProps<Value> & { hint?: string }) {
  return (
    <FormRow label={controlProps.label} hint={hint} minInlineWidth={MIN_INLINE_WIDTH}>
      {/* Yoga resolves a segment's percentage `minWidth` against the parent of the control. */}
      <View style={styles.container}>
        <SegmentedControl {...controlProps} />
      </View>
    </FormRow>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row', padding: SPACING.small },
});
