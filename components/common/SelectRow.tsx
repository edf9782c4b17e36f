import { FormControl } from './FormControl';
import { FormRow, type FormRowProps } from './FormRow';
import { Icon, type IconName } from './Icon';

interface SelectRowProps extends FormRowProps {
  value: string;
  /** The colour of a dot before `value`. */
  color?: string;
  icon?: IconName;
  /** Shows a lock and ignores presses. `hint` gives the reason. */
  isLocked?: boolean;
  onPress: () => void;
  testID?: string;
}

/** A form row whose value opens a list, a picker or another screen. */
export function SelectRow({
  value,
  color,
  icon = 'chevron-down',
  isLocked,
  onPress,
  testID,
  ...rowProps
}: SelectRowProps) {
  return (
    <FormRow {...rowProps}>
      <FormControl
        role="button"
        aria-label={`${rowProps.label}: ${value}`}
        disabled={isLocked}
        testID={testID}
        onPress={() => onPress()}
        text={value}
        color={color}
      >
        <Icon name={isLocked ? 'lock-outline' : icon} size={18} />
      </FormControl>
    </FormRow>
  );
}
