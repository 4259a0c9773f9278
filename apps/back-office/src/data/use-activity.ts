import { useEffect, useEffectEvent } from 'react';

const inputEvents = ['keydown', 'pointerdown', 'pointermove', 'wheel'];

/** Calls `onActivity` at the end of each interval in which the person used the page. */
export function useActivity(onActivity: () => void, intervalMs: number): void {
  const reportActivity = useEffectEvent(onActivity);
  useEffect(() => {
    let hasInput = false;
    const recordInput = (): void => {
      hasInput = true;
    };
    const timer = setInterval(() => {
      if (hasInput) reportActivity();
      hasInput = false;
    }, intervalMs);
    const controller = new AbortController();
    for (const type of inputEvents) {
      addEventListener(type, recordInput, { capture: true, signal: controller.signal });
    }
    return () => {
      clearInterval(timer);
      controller.abort();
    };
  }, [intervalMs]);
}
