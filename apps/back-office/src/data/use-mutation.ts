import type { Client, Failure, Result } from '@voter/client';
import { useState } from 'react';
import { callService } from './api';

export interface MutationState {
  isPending: boolean;
  failure: Failure | null;
}

interface Mutation extends MutationState {
  send: Client['call'];
  /** Like `send`, for an operation of several steps. */
  run: <Value>(operation: () => Promise<Result<Value>>) => Promise<Result<Value>>;
}

export function useMutation(): Mutation {
  const [state, setState] = useState<MutationState>({ isPending: false, failure: null });

  const run: Mutation['run'] = async (operation) => {
    setState({ isPending: true, failure: null });
    const result = await operation();
    setState({ isPending: false, failure: result.ok ? null : result.failure });
    return result;
  };

  return { ...state, run, send: (name, ...input) => run(() => callService(name, ...input)) };
}
