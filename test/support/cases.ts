import assert from 'node:assert/strict';
import { createApplicant } from './applicant';
import { createStaff } from './staff-member';

/** Submits a request as a new applicant, and has a new reviewer claim it. */
export async function createClaimedCase(service, submissionOverrides = {}) {
  const applicant = await createApplicant(service);
  const reviewer = await createStaff(service, 'reviewer');
  const { id } = await applicant.submitRequest(submissionOverrides);

  /** Takes a staff action on the current version, and gives the request as the applicant sees it. */
  async function takeAction(action: string, body = {}, staff = reviewer) {
    const { version } = await applicant.readRequest(id);
    const response = await staff.call(`POST /review/requests/:id/${action}`, {
      params: { id },
      body: { version, ...body },
    });
    assert.equal(response.status, 200, JSON.stringify(response.body));
    return applicant.readRequest(id);
  }

  return { applicant, reviewer, takeAction, request: await takeAction('claim') };
}
