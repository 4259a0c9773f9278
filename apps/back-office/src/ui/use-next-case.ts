import { isOneOf } from '@voter/rules';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { callService } from '../data/api';
import { useSessionMemory } from '../data/staff-context';
import { notifyFailure, notifyInfo } from './notify';

const claimableQueues = ['new', 'answered'] as const;

/**
 * Gives a function that claims and opens the next case, and resolves to whether there was one.
 * Unless `queueName` is a queue of unclaimed cases, the service chooses the queue.
 */
export function useNextCase(queueName: string | null): () => Promise<boolean> {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const memory = useSessionMemory();
  const queue = isOneOf(claimableQueues, queueName) ? queueName : undefined;

  return async () => {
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
    memory.preloadCase(nextCase);
    await navigate({ pathname: `/cases/${nextCase.id}`, search: queue && `?queue=${queue}` });
    return true;
  };
}
