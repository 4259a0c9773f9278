import { createApplicantApp } from '../../support/browser/applicant-app';
import { completeHostedSignIn, signInToApp } from '../../support/browser/sign-in';
import { expect, expectOneCompleteRequest, signOut, test } from './fixtures';

const FIRST_EMAIL = 'first@example.org';

/** The app's own files stay reachable, as they would from the service worker. */
function takeServiceDown(page) {
  return page.route(
    ({ pathname }) => !pathname.startsWith('/app/'),
    (route) => route.abort(),
  );
}

/** Signs in as the first person, and leaves a draft with the card's fields filled in. */
async function startDraft(page, stack) {
  await signInToApp(page, stack, FIRST_EMAIL);
  const app = createApplicantApp(page);
  await app.advanceTo('CardDetails');
  await app.fillScreen('CardDetails');
  await app.waitForSave();
  return app;
}

async function expectDraftToResume(app) {
  await app.getButton(app.t('home:draft.continue')).click();
  await expect(app.getField('card.voterKey')).toHaveValue(app.person.card.voterKey);
}

async function signInAgain(app, page, stack, email) {
  await app.getButton(app.t('signIn:action')).click();
  await completeHostedSignIn(page, stack, email);
}

async function acceptPrivacyNotice(app, page) {
  await page.getByRole('checkbox').click();
  await app.getButton(app.t('welcome:continue')).click();
}

test('an expired session leads to Sign in, and then back to the draft', async ({
  page,
  stack,
  session,
}) => {
  const app = await startDraft(page, stack);
  await session.expireSession();
  await page.goto('/app/');
  await expect(app.getText(app.t('signIn:expired.message'))).toBeVisible();

  await signInAgain(app, page, stack, FIRST_EMAIL);
  await expectDraftToResume(app);
  await app.leaveScreen('CardDetails');
  await app.advanceTo('Confirmation', 'PersonalData');

  await expectOneCompleteRequest(session, app);
});

test('with the service down, Sign in says so and a retry works', async ({ page, stack }) => {
  const app = createApplicantApp(page);
  await page.goto('/app/');
  await acceptPrivacyNotice(app, page);
  await takeServiceDown(page);
  await app.getButton(app.t('signIn:action')).click();
  await expect(app.getText(app.t('signIn:unavailable.title'))).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await app.getButton(app.t('retry')).click();
  await completeHostedSignIn(page, stack, FIRST_EMAIL);

  await expect(app.getTitle('Home')).toBeVisible();
});

test('with the service down, an expired session can go on with its draft', async ({
  page,
  stack,
  session,
}) => {
  const app = await startDraft(page, stack);
  await session.expireSession();
  await page.goto('/app/');
  await app.getButton(app.t('signIn:action')).waitFor();
  await expect(app.getButton(app.t('signIn:continueWithDraft'))).toHaveCount(0);

  await takeServiceDown(page);
  await app.getButton(app.t('signIn:action')).click();
  await app.getButton(app.t('signIn:continueWithDraft')).click();

  await expectDraftToResume(app);
});

test('a refresh that cannot reach the service signs nobody out', async ({
  page,
  stack,
  session,
}) => {
  const app = await startDraft(page, stack);
  await takeServiceDown(page);
  await session.ageAccessToken();

  await page.goto('/app/');

  await expect(app.getText(app.t('freshness.failed'))).toBeVisible();
  await expectDraftToResume(app);
});

test("a second person who signs in after the first one's session expired sees nothing of the first", async ({
  page,
  stack,
  session,
}) => {
  const app = await startDraft(page, stack);
  await session.expireSession();
  await page.goto('/app/');

  await signInAgain(app, page, stack, 'second@example.org');
  await acceptPrivacyNotice(app, page);

  await expect(app.getText(app.t('home:empty.title'))).toBeVisible();
  await app.advanceTo('CardDetails');
  await expect(app.getField('card.voterKey')).toHaveValue('');
});

test('a changed privacy notice is accepted again before anything else', async ({
  page,
  stack,
  session,
}) => {
  const app = await startDraft(page, stack);
  await stack.changeElection({
    privacyNotice: { ...stack.election.privacyNotice, version: 'new' },
  });

  await page.goto('/app/');
  await acceptPrivacyNotice(app, page);

  await expectDraftToResume(app);
  await expect
    .poll(async () => (await session.call('GET /account')).body.consentVersion)
    .toBe('new');
});

test('a second person who signs in after a sign-out sees nothing of the first, not even by URL', async ({
  page,
  stack,
}) => {
  const firstApplicant = await stack.createApplicant();
  const { id } = await firstApplicant.submitRequest();
  await signInToApp(page, stack, firstApplicant.email);
  const app = createApplicantApp(page);
  await app.getText(app.t('home:nextAction.submitted')).waitFor();
  await signOut(app);

  await acceptPrivacyNotice(app, page);
  await signInAgain(app, page, stack, 'second@example.org');

  await expect(app.getText(app.t('home:empty.title'))).toBeVisible();
  await page.goto(`/app/requests/${id}`);
  await expect(app.getText(app.t('failures:not_found.title'))).toBeVisible();
});

test('signing out ends the session on the service', async ({ app, page, stack }) => {
  const revocation = page.waitForResponse('/auth/revoke');
  await signOut(app);
  const { client_id, token } = (await revocation).request().postDataJSON();

  const body = new URLSearchParams({
    client_id,
    grant_type: 'refresh_token',
    refresh_token: token,
  });
  const response = await fetch(`${stack.url}/auth/token`, { method: 'POST', body });

  expect(await response.json()).toMatchObject({ error: 'invalid_grant' });
});
