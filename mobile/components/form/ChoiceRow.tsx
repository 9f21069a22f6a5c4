/** A form row that shows the chosen option and opens the others in a sheet. */
import { useState } from 'react';
import type { ChoiceProps } from './choice';
import { ChoiceSheet } from './ChoiceSheet';
import { FormRow } from './FormRow';

export function ChoiceRow<Value>(props: ChoiceProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const chosenOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <FormRow
        label={props.label}
        value={chosenOption?.label}
        valueColor="faded"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
