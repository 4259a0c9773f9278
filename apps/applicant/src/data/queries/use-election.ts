import type { CurrentElection } from '@voter/contract';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { DeviceScope } from '../device-scope';
import { useDeviceScope } from '../scope-context';
import { getClockOffsetMs } from './snapshot';
import { useQuery, type Query } from './use-query';

export const ELECTION_KEY = 'election';
const CLOCK_TICK_MS = 15_000;

export function useElection(): Query<CurrentElection> {
  const { election, publicClient } = useDeviceScope();
  return useQuery(ELECTION_KEY, election, () => publicClient.call('GET /elections/current'));
}

/** The service's time, however wrong the device's clock is. */
export function getServerTime({ election }: DeviceScope): Date {
  return new Date(Date.now() + getClockOffsetMs(election.getState()));
}

/** Like `getServerTime`, and renders again as time passes. */
export function useNow(): Date {
  const election = useStore(useDeviceScope().election);
  const [tickTime, setTickTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setTickTime(Date.now()), CLOCK_TICK_MS);
    return () => clearInterval(timer);
  }, []);

  const serverTime = Math.max(tickTime, election.receivedAt ?? 0) + getClockOffsetMs(election);
  return useMemo(() => new Date(serverTime), [serverTime]);
}
