import { use } from 'react';
import { createStore, useStore } from 'zustand';
import type { AccountScope } from '../account-scope';
import { patchDeviceState, type SignInState } from '../device-scope';
import { AccountScopeContext, useDeviceScope, useIsOnline } from '../scope-context';
import { emptyWork } from '../work/unsent-work';
import { startSignIn } from './sign-in';

/** `draft_only` is an expired session whose person chose to go on with the draft. */
type SessionStatus = 'signed_out' | 'signed_in' | 'expired' | 'draft_only';

// Read while nobody is signed in.
const absentAccount = createStore<ReturnType<AccountScope['account']['getState']>>(() => ({}));
const absentWork = createStore(() => emptyWork);

export function useSessionStatus(): SessionStatus {
  const scope = useDeviceScope();
  const status = useStore(scope.session, (session) => session.status);
  const isContinuingWithDraft = useStore(scope.isContinuingWithDraft);
  if (!use(AccountScopeContext)) return 'signed_out';
  return status === 'expired' && isContinuingWithDraft ? 'draft_only' : status;
}

interface SessionControls {
  status: SessionStatus;
  /** True until the person has accepted the current privacy notice. */
  needsConsent: boolean;
  giveConsent: () => void;
}

export function useSession(): SessionControls {
  const scope = useDeviceScope();
  const status = useSessionStatus();
  const noticeVersion = useStore(scope.election, ({ value }) => value?.privacyNotice.version);
  const unsentVersion = useStore(scope.deviceState, (state) => state.unsentConsentVersion);
  const accountVersion = useStore(
    use(AccountScopeContext)?.account ?? absentAccount,
    ({ value }) => value?.consentVersion,
  );

  const isAccountOutdated =
    accountVersion !== undefined && noticeVersion !== undefined && accountVersion !== noticeVersion;
  return {
    status,
    needsConsent: unsentVersion !== noticeVersion && (status === 'signed_out' || isAccountOutdated),
    giveConsent: () => patchDeviceState(scope, { unsentConsentVersion: noticeVersion ?? null }),
  };
}

interface SignInControls {
  state: SignInState;
  signIn: () => void;
  /** Exists while the service is unreachable and an expired session has left a draft. */
  continueWithDraft: (() => void) | null;
}

export function useSignIn(): SignInControls {
  const scope = useDeviceScope();
  const state = useStore(scope.signInState);
  const status = useStore(scope.session, (session) => session.status);
  const hasDraft = useStore(use(AccountScopeContext)?.work ?? absentWork, ({ draft }) => !!draft);
  const isUnreachable = !useIsOnline() || state === 'unavailable';

  return {
    // Signed in, this screen shows only until the account's stores have opened.
    state: status === 'signed_in' ? 'pending' : state,
    signIn: () => void startSignIn(scope),
    continueWithDraft:
      status === 'expired' && hasDraft && isUnreachable
        ? () => scope.isContinuingWithDraft.setState(true)
        : null,
  };
}
