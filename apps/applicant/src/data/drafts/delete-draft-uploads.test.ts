import { fail, succeed } from '@voter/client';
import { expect, test } from 'vitest';
import { openTestScope } from '../../../test/test-scope';
import { deleteDraftUploads } from './delete-draft-uploads';

test.each([
  ['a success', [], succeed(undefined)],
  ['a final refusal', [], fail('not_found')],
  ['a lost connection', ['r1'], fail('network')],
  ['an expired session', ['r1'], fail('unauthenticated')],
])('after %s, the queue of deletions is %j', async (_, expectedIds, result) => {
  const scope = await openTestScope({ call: async () => result });
  scope.work.update((work) => ({ ...work, deletedDraftIds: ['r1'] }));

  await deleteDraftUploads(scope, 'r1');

  expect(scope.work.getState().deletedDraftIds).toEqual(expectedIds);
});
