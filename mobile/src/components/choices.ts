import type { IconName } from './Icon';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** A second line, where there is room for one. */
  description?: string;
  icon?: IconName;
}

/** What every control that picks one of several values takes. */
export interface ChoiceProps<Value> {
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
