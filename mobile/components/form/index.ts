/** Inputs and the ruled rows that hold them. */
export { CheckboxMark } from './CheckboxMark';
export { ChoiceGrid } from './ChoiceGrid';
export { ChoiceRow } from './ChoiceRow';
export { FieldError } from './FieldError';
export { FormRow } from './FormRow';
export { DateRow, TimeRow } from './PickerRows';
export { PlainInput } from './PlainInput';
export { SegmentedControl } from './SegmentedControl';
export { SwitchMark } from './SwitchMark';
export { SwitchRow } from './SwitchRow';
export { TextField } from './TextField';
