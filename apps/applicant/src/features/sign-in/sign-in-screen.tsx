import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInFailureNotice } from '../../components/sign-in-failure-notice';
import { useSession, useSignIn } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { InlineMessage } from '../../ui/inline-message';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const { status, needsConsent } = useSession();
  const { state, signIn, continueWithDraft } = useSignIn();
  const hasFailed = state === 'unavailable' || state === 'failed';

  // This screen's URL must not be a way round the consent.
  useEffect(() => {
    if (needsConsent) navigation.popTo('Welcome');
  }, [needsConsent, navigation]);

  const footer = (
    <>
      <Button
        icon={hasFailed ? 'retry' : 'mail'}
        label={hasFailed ? t('common:retry') : t('action')}
        isBusy={state === 'pending'}
        onPress={signIn}
      />
      {continueWithDraft && (
        <Button variant="secondary" label={t('continueWithDraft')} onPress={continueWithDraft} />
      )}
    </>
  );

  return (
    <Screen title={t('title')} footer={footer} onBack={() => navigation.popTo('Welcome')}>
      <SignInFailureNotice />
      {status === 'expired' && !hasFailed && (
        <Notice tone="info" title={t('expired.title')} message={t('expired.message')} />
      )}
      <EmptyState drawing="codeMail" message={t('explanation')} />
      <InlineMessage icon="lock" text={t('scamWarning')} />
    </Screen>
  );
}
