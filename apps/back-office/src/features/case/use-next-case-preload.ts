import { useEffect, useEffectEvent } from 'react';
import { useSearchParams } from 'react-router';
import { useNextCase } from '../../ui/use-next-case';

/** Lets the browser finish painting the open case first. */
const PRELOAD_DELAY_MS = 200;

export function useNextCasePreload(isEnabled: boolean): void {
  const [searchParams] = useSearchParams();
  const preloadNextCase = useEffectEvent(useNextCase(searchParams.get('queue')).preloadNextCase);

  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const timer = setTimeout(() => void preloadNextCase(controller.signal), PRELOAD_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [isEnabled]);
}
