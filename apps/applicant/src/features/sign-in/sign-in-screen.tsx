import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInFailureNotice } from '../../components/sign-in-failure-notice';
import { useSession, useSignIn } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Drawing } from '../../ui/drawings/drawing';
import { Band } from '../../ui/frames';
import { InlineMessage } from '../../ui/inline-message';
import { Column } from '../../ui/layout';
import { NumberedRow } from '../../ui/list-rows';
import { Notice } from '../../ui/notice';
import { RuledList } from '../../ui/ruled-list';
import { Screen } from '../../ui/screen';

const steps = ['email', 'code'] as const;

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
      <InlineMessage icon="lock" text={t('scamWarning')} />
    </>
  );

  return (
    <Screen
      title={t('title')}
      introduction={t('introduction')}
      footer={footer}
      onBack={() => navigation.popTo('Welcome')}
    >
      <SignInFailureNotice />
      {status === 'expired' && !hasFailed && (
        <Notice tone="info" title={t('expired.title')} message={t('expired.message')} />
      )}
      {!hasFailed && (
        <Band>
          <Column align="center">
            <Drawing name="codeMail" width={140} />
          </Column>
        </Band>
      )}
      <RuledList>
        {steps.map((step, index) => (
          <NumberedRow
            key={step}
            number={index + 1}
            title={t(`steps.${step}.title`)}
            description={t(`steps.${step}.description`)}
          />
        ))}
      </RuledList>
    </Screen>
  );
}
