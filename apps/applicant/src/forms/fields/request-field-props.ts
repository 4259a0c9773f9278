import type { FieldPath } from '@voter/rules';

export interface RequestFieldProps {
  path: FieldPath;
  label: string;
  hint?: string;
  /** Takes precedence over the warnings of the rules. */
  warning?: string;
  /** Moves the focus to the following text input. Absent when a choice or nothing follows. */
  focusNext?: () => void;
}
