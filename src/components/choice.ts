export interface Choice<Value> {
  value: Value;
  label: string;
}

/** One choice among a few, read out as a radio group named by `label`. */
export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function choicesOf<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Choice<Value>[] {
  return values.map(value => ({ value, label: labels[value] }));
}

export function numberChoices(values: readonly number[]): Choice<number>[] {
  return values.map(value => ({ value, label: String(value) }));
}
