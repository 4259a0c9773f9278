import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../../../components/failure-notice';
import { SignInFailureNotice } from '../../../components/sign-in-failure-notice';
import { useAction } from '../../../components/use-action';
import { useIsOnline, useSession, useSignIn, useSubmission } from '../../../data';
import type { Navigation } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { GuardedButton } from '../../../ui/guarded-button';
import { InlineMessage } from '../../../ui/inline-message';
import { Notice } from '../../../ui/notice';

interface SubmitControlsProps {
  missingItems: string[];
  /** The draft was sent, and the service has not answered. */
  isPending: boolean;
}

export function SubmitControls({ missingItems, isPending }: SubmitControlsProps): ReactNode {
  const { t } = useTranslation(['newRequest', 'common']);
  const navigation = useNavigation<Navigation>();
  const isOnline = useIsOnline();
  const { status } = useSession();
  const { submitDraft } = useSubmission();
  // On success the draft disappears, and `DraftGuard` opens the confirmation.
  const { run, isBusy: isSubmitting, failureCode } = useAction(submitDraft);

  if (status === 'draft_only' && isOnline) return <SignInToSubmit />;
  return (
    <>
      {isSubmitting && <InlineMessage tone="info" icon="upload" text={t('review.submitting')} />}
      {isPending && !isSubmitting && (
        <Notice
          tone="info"
          icon="clock"
          title={t('review.pending.title')}
          message={t('review.pending.message')}
        />
      )}
      {failureCode && !isPending ? (
        <FailureNotice code={failureCode}>
          {failureCode === 'active_request_exists' && (
            <Button
              variant="link"
              label={t('common:goHome')}
              onPress={() => navigation.popTo('Home')}
            />
          )}
        </FailureNotice>
      ) : null}
      <GuardedButton
        label={isOnline ? t('review.submit') : t('review.connect')}
        icon={isOnline ? undefined : 'offline'}
        missingItems={missingItems}
        blockedReason={isOnline ? undefined : t('review.offline')}
        isBusy={isSubmitting}
        onPress={run}
      />
    </>
  );
}

function SignInToSubmit(): ReactNode {
  const { t } = useTranslation('newRequest');
  const { state, signIn } = useSignIn();
  return (
    <>
      <SignInFailureNotice />
      <Button
        icon="mail"
        label={t('review.signIn')}
        isBusy={state === 'pending'}
        onPress={signIn}
      />
    </>
  );
}
