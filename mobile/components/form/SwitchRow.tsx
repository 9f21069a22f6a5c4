/** A form row that is a switch as a whole. */
import { FormRow } from './FormRow';
import { SwitchMark } from './SwitchMark';

interface SwitchRowProps {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps) {
  return (
    <FormRow
      role="switch"
      aria-checked={isOn}
      label={label}
      hint={hint}
      accessory={<SwitchMark isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
