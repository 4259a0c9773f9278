import { claimableQueueNames } from '@voter/contract';
import { isOneOf } from '@voter/rules';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { callService } from '../data/api';
import { useSessionMemory } from '../data/staff-context';
import { notifyFailure, notifyInfo } from './notify';

interface NextCase {
  /** Claims and opens the next case, and resolves to whether there was one. */
  openNextCase: () => Promise<boolean>;
  /** Reserves the next case and loads its files. A failure only makes it slower to open. */
  preloadNextCase: (signal: AbortSignal) => Promise<void>;
}

/** Unless `queueName` is a queue of unclaimed cases, the service chooses the queue. */
export function useNextCase(queueName: string | null): NextCase {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { preloadedCases, filePreloader } = useSessionMemory();
  const queue = isOneOf(claimableQueueNames, queueName) ? queueName : undefined;

  async function openNextCase(): Promise<boolean> {
    const result = await callService('POST /review/next-case', { body: { queue } });
    if (!result.ok) {
      notifyFailure(result.failure);
      return false;
    }
    const nextCase = result.value.case;
    if (!nextCase) {
      notifyInfo(t('queues.drained'));
      return false;
    }
    preloadedCases.set(nextCase.id, nextCase);
    filePreloader.preloadFiles(nextCase.documents);
    // Without `flushSync`, the render would be interleaved with frames of the previous route.
    await navigate(
      { pathname: `/cases/${nextCase.id}`, search: queue && `?queue=${queue}` },
      { flushSync: true },
    );
    return true;
  }

  async function preloadNextCase(signal: AbortSignal): Promise<void> {
    const result = await callService('POST /review/reservation', { body: { queue }, retry: false });
    if (result.ok && !signal.aborted) filePreloader.preloadFiles(result.value.documents);
  }

  return { openNextCase, preloadNextCase };
}
