import { DAY_MS } from '@voter/rules';
import { expect, test } from 'vitest';
import { overdueHandling } from '../../apps/case-service/src/features/review/handle-overdue-cases';
import { createClaimedCase } from '../support/cases';
import { useTestService } from '../support/service';
import { callAction } from './actions';

const service = useTestService();
const repeatOptions = { repeats: 4 };

const listTransitions = (request) => request.statusEvents.map(({ from, to }) => `${from}>${to}`);

test(
  'cancel against accept ends cancelled, with a timeline that matches the replies',
  repeatOptions,
  async () => {
    const { applicant, reviewer, request } = await createClaimedCase(service);

    const [acceptance] = await Promise.all([
      callAction(reviewer, 'accept', request),
      callAction(applicant, 'cancel', request),
    ]);

    // An accepted request can still be cancelled, but a cancelled one cannot be accepted.
    const expectedEnd =
      acceptance.status === 200
        ? ['in_review>accepted', 'accepted>cancelled']
        : ['in_review>cancelled'];
    expect(listTransitions(await applicant.readRequest(request.id)).slice(2)).toEqual(expectedEnd);
  },
);

test('an answer against the overdue job has one winner', repeatOptions, async () => {
  const { applicant, reviewer, request } = await createClaimedCase(service);
  const { body: observed } = await callAction(reviewer, 'observe', request);
  await service.runDueJobs();
  service.clock.moveTo(new Date(Date.now() + 11 * DAY_MS));

  const [answer] = await Promise.all([
    callAction(applicant, 'respond', observed),
    overdueHandling.run(service.collaborators, new AbortController().signal),
  ]);

  const expectedEnd = answer.status === 200 ? 'observed>in_review' : 'observed>rejected';
  expect(listTransitions(await applicant.readRequest(request.id)).slice(3)).toEqual([expectedEnd]);
});

test('of two requests with one voter key accepted at once, one is accepted', async () => {
  const card = { voterKey: 'PREJIN55031714M700' };
  const cases = [
    await createClaimedCase(service, { card }),
    await createClaimedCase(service, { card }),
  ];

  const responses = await Promise.all(
    cases.map(({ reviewer, request }) => callAction(reviewer, 'accept', request)),
  );

  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'accepted',
    'voter_already_accepted',
  ]);
});

test('of two reviewers who claim one case at once, one gets it', async () => {
  const request = await (await service.createApplicant()).submitRequest();
  const reviewers = [await service.createStaff(), await service.createStaff()];

  const responses = await Promise.all(
    reviewers.map((reviewer) => callAction(reviewer, 'claim', request)),
  );

  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'claimed_by_other',
    'in_review',
  ]);
});
