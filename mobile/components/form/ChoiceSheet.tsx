/** Chooses one of a longer list of options in a sheet, and closes on the choice. */
import Check from 'lucide-react-native/icons/check';
import { Icon, Rule, Sheet } from '@/components/ui';
import type { ChoiceProps } from './choice';
import { FormRow } from './FormRow';

interface ChoiceSheetProps<Value> extends ChoiceProps<Value> {
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceSheetProps<Value>) {
  function chooseValue(chosenValue: Value): void {
    onChange(chosenValue);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      <Rule />
      {options.map((option) => (
        <FormRow
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          accessory={option.value === value && <Icon icon={Check} color="accent" />}
          onPress={() => chooseValue(option.value)}
        />
      ))}
    </Sheet>
  );
}
