import type { TextInputProps } from 'react-native';

type ChangeProps = Pick<TextInputProps, 'value' | 'onChangeText' | 'onBlur'>;

/** A native input draws a typed character without waiting for JavaScript, so nothing is deferred. */
export function useDeferredChange(props: ChangeProps): ChangeProps {
  return props;
}
