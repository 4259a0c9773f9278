import { useEffect, useEffectEvent, useState } from 'react';
import type { TextInputProps } from 'react-native';

type ChangeProps = Pick<TextInputProps, 'value' | 'onChangeText' | 'onBlur'>;

/**
 * A browser paints a typed character only after its handlers return. So that validation does not
 * delay it, `onChangeText` is called after that paint, or on blur or unmount if that comes first.
 */
export function useDeferredChange({ value, onChangeText, onBlur }: ChangeProps): ChangeProps {
  const [pendingText, setPendingText] = useState<string | null>(null);

  function flushPendingText(): void {
    if (pendingText === null) return;
    setPendingText(null);
    onChangeText?.(pendingText);
  }

  const flushLatestText = useEffectEvent(flushPendingText);
  useEffect(() => {
    if (pendingText === null) return undefined;
    return scheduleAfterPaint(() => flushLatestText());
  }, [pendingText]);
  useEffect(() => () => flushLatestText(), []);

  return {
    value: pendingText ?? value,
    onChangeText: setPendingText,
    onBlur: (event) => {
      flushPendingText();
      onBlur?.(event);
    },
  };
}

/** Returns a function that cancels `callback`. */
function scheduleAfterPaint(callback: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(callback);
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
