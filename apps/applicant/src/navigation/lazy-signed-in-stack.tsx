import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../components/failure-notice';
import { LoadingState } from '../ui/loading-state';
import { Page } from '../ui/page';
import { signedInLinking } from './linking';
import type { Routes } from './routes';
import { StackContainer } from './stack-container';

/**
 * Keeps the signed-in screens out of the first download on the web. `React.lazy` would cache a
 * failed download for good, and a weak signal needs a retry.
 */
export function LazySignedInStack({ startRoute }: { startRoute?: keyof Routes }): ReactNode {
  const { t } = useTranslation();
  const [stack, setStack] = useState<ReactNode>(null);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    import('./signed-in-stack').then(
      ({ SignedInStack }) => setStack(<SignedInStack />),
      () => setHasFailed(true),
    );
  }, [hasFailed]);

  if (stack) {
    return (
      <StackContainer linking={signedInLinking} startRoute={startRoute}>
        {stack}
      </StackContainer>
    );
  }
  return (
    <Page title={t('oneMoment')}>
      {hasFailed ? (
        <FailureNotice code="network" onRetry={() => setHasFailed(false)} />
      ) : (
        <LoadingState />
      )}
    </Page>
  );
}
