import type { Result } from '@voter/client';
import type { Case } from '@voter/contract';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useSearchParams } from 'react-router';
import { notifySuccess } from '../../../ui/notify';
import { useNextCase } from '../../../ui/use-next-case';
import { useOpenCase } from '../case-context';
import { isHeldByCaller } from '../use-claim-renewal';

export type CaseAction = Case['actions'][number];
export type SendAction = (params: { id: string }, version: number) => Promise<Result<Case>>;
export type PerformAction = (action: CaseAction, send: SendAction) => Promise<Result<Case>>;

export function useCaseAction(): PerformAction {
  const { t } = useTranslation();
  const { request, query } = useOpenCase();
  const [searchParams] = useSearchParams();
  const navigate = useNavigate();
  const { openNextCase } = useNextCase(searchParams.get('queue'));
  // A background refresh leaves this alone, so a change that the reviewer may have missed conflicts.
  const [reviewedVersion, setReviewedVersion] = useState(request.version);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return async (action, send) => {
    const result = await send({ id: request.id }, reviewedVersion);
    if (!result.ok) {
      void query.reload().then((latest) => {
        if (latest && result.failure.code === 'version_conflict')
          setReviewedVersion(latest.version);
      });
      return result;
    }

    notifySuccess(t(`decisions.done.${action}`, { folio: request.folio }));
    const hasLeftCase = isHeldByCaller(request) && !isHeldByCaller(result.value);
    if (hasLeftCase && isMounted.current) {
      const hasNextCase = action !== 'release' && (await openNextCase());
      if (!hasNextCase) await navigate('/');
    } else {
      query.replace(result.value);
      setReviewedVersion(result.value.version);
    }
    return result;
  };
}
