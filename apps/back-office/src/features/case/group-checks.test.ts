import { expect, test } from 'vitest';
import { groupChecks } from './group-checks';

function createReuse(folio, overrides = {}) {
  return {
    code: 'reused_document',
    target: 'address_proof',
    sharesAddress: false,
    otherRequest: { folio },
    ...overrides,
  };
}

const listFolios = (checks) =>
  groupChecks(checks).map(({ otherRequests }) => otherRequests.map(({ folio }) => folio));

test('a file that several other cases hold makes one group', () => {
  expect(listFolios([createReuse('A'), createReuse('B')])).toEqual([['A', 'B']]);
});

test.each([{ target: 'signature' }, { sharesAddress: true }, { code: 'duplicate_voter' }])(
  'a check that differs in %o has its own group',
  (overrides) => {
    expect(listFolios([createReuse('A'), createReuse('B', overrides)])).toEqual([['A'], ['B']]);
  },
);
