import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@voter/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useTestService } from '../../../../../test/support/service';
import { listTallies, mergeTallyDeltas } from './tally-store';

const service = useTestService();

const MIDNIGHT_MS = Date.parse('2027-01-10T00:00:00Z');

const createInstantArbitrary = (...offsetsMs) =>
  fc.constantFrom(...offsetsMs.map((offsetMs) => new Date(MIDNIGHT_MS + offsetMs)));

const deltaArbitrary = fc.record({
  country: fc.constantFrom('US', 'ES'),
  submitted_at: createInstantArbitrary(-1000, 0, 30_000, HOUR_MS),
  decided_at: fc.option(createInstantArbitrary(DAY_MS, 3 * DAY_MS), { freq: 2 }),
});

test('merging any deltas changes no tally', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(deltaArbitrary, { minLength: 1 }), async (deltas) => {
      const electionId = randomUUID();
      const rows = deltas.map((delta) => ({
        sign: 1,
        election_id: electionId,
        modality: 'abroad_postal',
        status: 'submitted',
        queue: 'new',
        reason_codes: [],
        ...delta,
      }));
      await service.database.insertInto('tally_deltas').values(rows).execute();
      const expected = await listTallies(service.database, electionId, 'UTC');

      await mergeTallyDeltas(service.database);

      expect(new Set(await listTallies(service.database, electionId, 'UTC'))).toEqual(
        new Set(expected),
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});
