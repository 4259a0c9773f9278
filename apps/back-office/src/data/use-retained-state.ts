import { useState } from 'react';
import { useSessionMemory } from './staff-context';

/** State that survives unmounting, until sign-out. `key` must not change while mounted. */
export function useRetainedState<Value>(
  key: string,
  initialValue: Value,
): [value: Value, setValue: (value: Value) => void, resetValue: () => void] {
  const { retainedValues } = useSessionMemory();
  const [value, setValue] = useState(() =>
    // Each key is used with one type only.
    retainedValues.has(key) ? (retainedValues.get(key) as Value) : initialValue,
  );

  function retainValue(nextValue: Value): void {
    retainedValues.set(key, nextValue);
    setValue(nextValue);
  }

  function resetValue(): void {
    retainedValues.delete(key);
    setValue(initialValue);
  }

  return [value, retainValue, resetValue];
}
