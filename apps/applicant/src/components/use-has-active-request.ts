import { isActive } from '@voter/rules';
import { useElection, useRequests } from '../data';

/** Whether the account is known to hold an active request in the current election. */
export function useHasActiveRequest(): boolean {
  const election = useElection().data;
  const requests = useRequests().data ?? [];
  return requests.some(({ status, electionId }) => isActive(status) && electionId === election?.id);
}
