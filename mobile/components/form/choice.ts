/** The props shared by controls that choose one of several values. */
export interface ChoiceProps<Value> {
  /** Names the whole group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}
