import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../data';
import { failures } from '../locales/failures';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';

type ExplainedCode = keyof typeof failures.es;

/** The person can go on without resolving these. */
const nonBlockingCodes: readonly string[] = [
  'camera_denied',
  'camera_unavailable',
  'location_denied',
  'location_unavailable',
  'no_election',
] satisfies ExplainedCode[];

interface FailureNoticeProps extends PropsWithChildren {
  code: string;
  onRetry?: () => unknown;
  isRetrying?: boolean;
}

/** Gives any failure code its title, explanation and action. `children` are further actions. */
export function FailureNotice({
  code,
  onRetry,
  isRetrying,
  children,
}: FailureNoticeProps): ReactNode {
  const { t } = useTranslation(['failures', 'common']);
  const { openSettings } = useDevice().links;
  const key = isExplained(code) ? code : 'unexpected';
  const tone = nonBlockingCodes.includes(code) ? 'warning' : 'danger';
  return (
    <Notice tone={tone} title={t(`${key}.title`)} message={t(`${key}.message`)}>
      {onRetry && (
        <Button
          variant="secondary"
          icon="retry"
          label={t('common:retry')}
          isBusy={isRetrying}
          onPress={onRetry}
        />
      )}
      {code === 'camera_denied' && openSettings && (
        <Button
          variant="link"
          icon="settings"
          label={t('common:openSettings')}
          onPress={openSettings}
        />
      )}
      {children}
    </Notice>
  );
}

function isExplained(code: string): code is ExplainedCode {
  return code in failures.es;
}
