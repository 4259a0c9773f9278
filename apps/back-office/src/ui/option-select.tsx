import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface SelectProps<Value extends string> extends Omit<
  NativeSelectProps,
  'data' | 'value' | 'onChange'
> {
  options: readonly Value[];
  describeOption: (option: Value) => string;
}

interface OptionSelectProps<Value extends string> extends SelectProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

/** A select whose value keeps the type of its options. */
export function OptionSelect<Value extends string>(props: OptionSelectProps<Value>): ReactNode {
  const { options, describeOption, onChange, ...selectProps } = props;
  return (
    <NativeSelect
      {...selectProps}
      data={options.map((option) => ({ value: option, label: describeOption(option) }))}
      onChange={(event) => {
        const option = options[event.currentTarget.selectedIndex];
        if (option !== undefined) onChange(option);
      }}
    />
  );
}

interface OptionalSelectProps<Value extends string> extends SelectProps<Value> {
  emptyLabel: string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function OptionalSelect<Value extends string>(props: OptionalSelectProps<Value>): ReactNode {
  const { options, describeOption, emptyLabel, value, onChange, ...selectProps } = props;
  return (
    <OptionSelect<Value | ''>
      {...selectProps}
      options={['', ...options]}
      describeOption={(option) => (option === '' ? emptyLabel : describeOption(option))}
      value={value ?? ''}
      onChange={(option) => onChange(option === '' ? undefined : option)}
    />
  );
}

/** Gives the props that select one of `items` by its id. */
export function buildNamedOptions(
  items: { id: string; name: string }[],
): Pick<SelectProps<string>, 'options' | 'describeOption'> {
  const names = new Map(items.map(({ id, name }) => [id, name]));
  return { options: [...names.keys()], describeOption: (id) => names.get(id) ?? id };
}
