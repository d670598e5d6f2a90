interface SelectionOption<Value> {
  value: Value;
  label: string;
}

/** The props of a control that selects exactly one of `options`. */
export interface SelectionProps<Value> {
  options: readonly SelectionOption<Value>[];
  selectedValue: Value;
  onSelect: NoInfer<(value: Value) => void>;
}
