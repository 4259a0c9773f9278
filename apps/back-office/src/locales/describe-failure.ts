import type { Failure } from '@voter/client';
import type { TFunction } from 'i18next';

export function describeFailure({ code, errors }: Failure, t: TFunction): string {
  if (errors.some((error) => error.code === 'last_admin')) return t('failures.last_admin');
  if (errors.some((error) => error.path.endsWith('dueAt'))) return t('failures.deadline');
  switch (code) {
    case 'network':
    case 'timeout':
      return t('failures.network');
    case 'busy':
    case 'claimed_by_other':
    case 'forbidden':
    case 'invalid':
    case 'must_observe_first':
    case 'not_found':
    case 'rate_limited':
    case 'staff_exists':
    case 'unauthenticated':
    case 'version_conflict':
    case 'voter_already_accepted':
    case 'wrong_status':
      return t(`failures.${code}`);
    default:
      return t('failures.unexpected', { code });
  }
}
