import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignIn } from '../data';
import { Notice } from '../ui/notice';

export function SignInFailureNotice(): ReactNode {
  const { t } = useTranslation('signIn');
  const { state } = useSignIn();
  if (state !== 'unavailable' && state !== 'failed') return null;
  return <Notice tone="danger" title={t(`${state}.title`)} message={t(`${state}.message`)} />;
}
