import { FormControl } from './FormControl';
import { FormRow, type FormRowProps } from './FormRow';
import { Icon } from './Icon';

interface SwitchRowProps extends FormRowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** Text beside the switch. */
  description?: string;
  testID?: string;
}

/** A form row whose whole value area toggles the switch. */
export function SwitchRow({ isOn, onChange, description, testID, ...rowProps }: SwitchRowProps) {
  return (
    <FormRow {...rowProps}>
      <FormControl
        role="switch"
        aria-label={description ? `${rowProps.label}: ${description}` : rowProps.label}
        aria-checked={isOn}
        testID={testID}
        onPress={() => onChange(!isOn)}
        text={description}
      >
        <Icon name={isOn ? 'toggle-switch' : 'toggle-switch-off-outline'} size={40} />
      </FormControl>
    </FormRow>
  );
}
