import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { SWRConfig, useSWRConfig } from 'swr';
import { useStore } from 'zustand';
import type { Device } from '../device/device';
import { useUploadQueue } from './attachments/use-upload-queue';
import { usePushRegistration } from './notices/use-push';
import { createSwrConfiguration } from './queries/swr-configuration';
import { ELECTION_KEY, useElection } from './queries/use-election';
import { AccountScopeContext, DeviceScopeContext } from './scope-context';
import { useAccountSync } from './session/use-account-sync';
import { startDataLayer, type DataLayer } from './start-data-layer';
import { useWorkSync } from './work/use-work-sync';

interface DataProviderProps {
  device: Device;
  children: ReactNode;
}

/** Renders nothing, and so leaves the splash screen up, until the stored state has loaded. */
export function DataProvider({ device, children }: DataProviderProps): ReactNode {
  const [dataLayer, setDataLayer] = useState<DataLayer | null>(null);
  const swrConfiguration = useMemo(() => createSwrConfiguration(device), [device]);

  useEffect(() => {
    void startDataLayer(device).then(setDataLayer);
  }, [device]);

  if (!dataLayer) return null;
  return (
    <SWRConfig value={swrConfiguration}>
      <DeviceScopeContext value={dataLayer.deviceScope}>
        <AccountProvider dataLayer={dataLayer}>{children}</AccountProvider>
      </DeviceScopeContext>
    </SWRConfig>
  );
}

function AccountProvider(props: { dataLayer: DataLayer; children: ReactNode }): ReactNode {
  const { device, session } = props.dataLayer.deviceScope;
  const accountScope = useStore(props.dataLayer.accountScope);
  const isSignedIn = useStore(session, ({ status }) => status === 'signed_in');
  const hasElection = useElection().data !== undefined;
  const { mutate } = useSWRConfig();

  useEffect(() => device.startup.hideSplash(), [device]);

  // Welcome needs the election, so precaching waits for it instead of competing with it.
  useEffect(() => {
    if (hasElection) device.startup.enableOfflineUse();
  }, [device, hasElection]);

  // Nothing of a user stays in memory after their scope has closed.
  useEffect(() => {
    if (!accountScope) void mutate((key) => key !== ELECTION_KEY, undefined, { revalidate: false });
  }, [accountScope, mutate]);

  return (
    <AccountScopeContext value={accountScope}>
      {accountScope && isSignedIn && <BackgroundTasks key={accountScope.userId} />}
      {props.children}
    </AccountScopeContext>
  );
}

function BackgroundTasks(): null {
  useAccountSync();
  usePushRegistration();
  useUploadQueue();
  useWorkSync();
  return null;
}
