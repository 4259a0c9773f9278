import type { Case } from '@voter/contract';
import { MINUTE_MS } from '@voter/rules';
import { callService } from '../../data/api';
import { useActivity } from '../../data/use-activity';
import type { OpenCase } from './case-context';

const RENEWAL_INTERVAL_MS = 2 * MINUTE_MS;

/** Also true after the claim expired, until another reviewer claims the case. */
export function isHeldByCaller(request: Case): boolean {
  return request.actions.includes('accept');
}

/** Renews the claim only while the reviewer works, so that an abandoned claim expires. */
export function useClaimRenewal({ request, query }: OpenCase): void {
  async function renewClaim(): Promise<void> {
    if (!isHeldByCaller(request)) return;
    // Claiming without this check would undo a supervisor's release.
    const latest = await query.reload();
    if (!latest || !isHeldByCaller(latest)) return;
    await callService('POST /review/requests/:id/claim', {
      params: { id: request.id },
      body: {},
      retry: false,
    });
  }

  useActivity(() => void renewClaim(), RENEWAL_INTERVAL_MS);
}
