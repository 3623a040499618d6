export interface SelectOption<Value extends string> {
  value: Value;
  label: string;
}

export interface SelectionProps<Value extends string> {
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
