import { notifications } from '@mantine/notifications';
import { t } from 'i18next';
import type { Failure } from '@voter/client';
import { describeFailure } from '../locales/describe-failure';

export function notifySuccess(message: string): void {
  notifications.clean();
  notifications.show({ message, color: 'success', role: 'status', withCloseButton: false });
}

export function notifyInfo(message: string): void {
  notifications.show({ message, color: 'info', role: 'status', withCloseButton: false });
}

export function notifyFailure(failure: Failure): void {
  notifications.show({
    message: describeFailure(failure, t),
    color: 'danger',
    autoClose: false,
    closeButtonProps: { 'aria-label': t('common.close') },
  });
}
