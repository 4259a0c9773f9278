import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../components/failure-notice';
import { useAction } from '../../components/use-action';
import { useDevice, usePush } from '../../data';
import { Button } from '../../ui/button';
import { InlineMessage } from '../../ui/inline-message';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Switch } from '../../ui/switch';

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { openSettings } = useDevice().links;
  const { state, enablePush, disablePush } = usePush();
  const { run, isBusy, failureCode } = useAction(state === 'on' ? disablePush : enablePush);
  return (
    <Section title={t('notifications.title')}>
      {state !== 'unavailable' && (
        <Switch
          label={t('notifications.toggle')}
          isOn={state === 'on'}
          isBusy={isBusy}
          onToggle={run}
        />
      )}
      {failureCode && <FailureNotice code={failureCode} />}
      {state === 'denied' && (
        <Notice
          tone="info"
          title={t('notifications.denied.title')}
          message={t('notifications.denied.message')}
        >
          {openSettings && (
            <Button
              variant="link"
              icon="settings"
              label={t('common:openSettings')}
              onPress={openSettings}
            />
          )}
        </Notice>
      )}
      <InlineMessage icon="mail" text={t('notifications.byEmail')} />
    </Section>
  );
}
