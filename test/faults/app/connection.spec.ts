import { createApplicantApp } from '../../support/browser/applicant-app';
import { signInToApp } from '../../support/browser/sign-in';
import { createPdf } from '../../support/files';
import { closeAndReopenApp, expect, expectOneCompleteRequest, signOut, test } from './fixtures';

const WEAK_LINK = { latency: 400, downloadThroughput: 400_000 / 8, uploadThroughput: 400_000 / 8 };
const FULL_SPEED = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: -1 };

async function createLinkControl(page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  return (conditions) =>
    devTools.send('Network.emulateNetworkConditions', { ...FULL_SPEED, ...conditions });
}

/** Drops every reply about requests. `isDelivered` lets the calls reach the service first. */
function dropRequestReplies(page, { isDelivered }) {
  return page.route(
    ({ pathname }) => pathname.startsWith('/requests'),
    async (route) => {
      if (isDelivered && route.request().method() === 'POST') await route.fetch();
      await route.abort();
    },
  );
}

async function submitWithoutAnswer(app) {
  await app.getButton(app.t('newRequest:review.submit')).click();
  await expect(app.getText(app.t('newRequest:review.pending.title'))).toBeVisible();
}

test('an upload that loses the signal waits, and goes up on reconnection', async ({
  app,
  page,
}) => {
  await app.advanceTo('CardPhotos');
  const setLink = await createLinkControl(page);
  await setLink(WEAK_LINK);
  const largePdf = await createPdf({ info: { Title: 'x'.repeat(4_000_000) } });
  await app.attachFile('card_front', largePdf);
  await expect(app.getSlot('card_front')).toContainText(/Subiendo… [1-9]/);

  await setLink({ offline: true });
  await expect(app.getSlot('card_front')).toContainText(app.t('documents:states.offline'));

  await setLink(FULL_SPEED);
  await app.waitForUpload('card_front');
});

test('an upload whose connection keeps being cut fails with a retry that works', async ({
  app,
  stack,
}) => {
  await app.advanceTo('CardPhotos');
  const cutUpload = (request) => request.url === '/uploads' && request.socket.destroy();
  stack.http.server.prependListener('request', cutUpload);
  await app.attachFile('card_front', await createPdf());
  await expect(app.getSlot('card_front')).toContainText(app.t('failures:network.title'));

  stack.http.server.off('request', cutUpload);
  await app.getButton(app.t('retry')).click();

  await app.waitForUpload('card_front');
});

test('a submission whose reply was lost leads to its folio by itself', async ({
  app,
  page,
  session,
}) => {
  await app.advanceTo('Review');
  await dropRequestReplies(page, { isDelivered: true });
  await submitWithoutAnswer(app);

  await page.unrouteAll({ behavior: 'wait' });

  await expect(app.getTitle('Confirmation')).toBeVisible();
  expect(await session.listRequests()).toMatchObject([{ folio: await app.readFolio() }]);
});

test('closed before a lost reply is recovered, the app shows the request and no draft', async ({
  app,
  page,
  session,
}) => {
  await app.advanceTo('Review');
  await dropRequestReplies(page, { isDelivered: true });
  await submitWithoutAnswer(app);

  const tab = await closeAndReopenApp(page);

  await expect(tab.getText(app.t('home:nextAction.submitted'))).toBeVisible();
  await expect(tab.getButton(app.t('home:draft.continue'))).toHaveCount(0);
  await expectOneCompleteRequest(session, app);
});

test('signing out cannot delete a draft whose submission has no answer', async ({ app, page }) => {
  await app.advanceTo('Review');
  await dropRequestReplies(page, { isDelivered: false });
  await submitWithoutAnswer(app);

  await page.goto('/app/');
  await signOut(app);

  await expect(app.getButton(app.t('settings:signOut.keepDraft'))).toBeVisible();
  await expect(app.getButton(app.t('settings:signOut.deleteDraft'))).toHaveCount(0);
});

test('a file that failed on a dead link counts as attached, and goes up with the submission', async ({
  app,
  page,
  session,
}) => {
  await app.advanceTo('Documents');
  await app.attachFile('address_proof', await createPdf());
  await app.waitForUpload('address_proof');
  await page.route('/uploads', (route) => route.abort());
  await app.signOnScreen();
  await expect(app.getSlot('signature')).toContainText(app.t('documents:states.failed'));

  await page.unrouteAll({ behavior: 'wait' });
  await app.leaveScreen('Documents');
  await app.leaveScreen('Review');

  await expectOneCompleteRequest(session, app);
});

test('a submission that never arrived can be sent again', async ({ app, page, session }) => {
  await app.advanceTo('Review');
  await dropRequestReplies(page, { isDelivered: false });
  await submitWithoutAnswer(app);

  await page.unrouteAll({ behavior: 'wait' });
  await expect(app.getText(app.t('failures:network.title'))).toBeVisible();
  await app.leaveScreen('Review');

  await expectOneCompleteRequest(session, app);
});

test('files that the service no longer has are sent again with the submission', async ({
  app,
  page,
  session,
}) => {
  await app.advanceTo('Review');
  let deletion;
  await page.route('/requests', async (route, request) => {
    const id = request.postDataJSON()?.id;
    if (id) await (deletion ??= session.call('DELETE /requests/:id', { params: { id } }));
    await route.continue();
  });
  const refusal = page.waitForResponse((response) => response.status() === 422);

  await app.leaveScreen('Review');

  expect(await (await refusal).json()).toMatchObject({ code: 'media_not_found' });
  await expectOneCompleteRequest(session, app);
});

test('at 400 kbit/s and 400 ms, with a third of the calls failing, Welcome leads to a folio', async ({
  page,
  stack,
  session,
}) => {
  test.slow();
  const setLink = await createLinkControl(page);
  await setLink(WEAK_LINK);
  // Counted for each endpoint, so that every one of them fails and the test stays deterministic.
  const callCounts = new Map();
  await page.route('**', (route, request) => {
    if (!['fetch', 'xhr'].includes(request.resourceType())) return route.continue();
    const endpoint = `${request.method()} ${request.url()}`;
    const callIndex = callCounts.get(endpoint) ?? 0;
    callCounts.set(endpoint, callIndex + 1);
    return callIndex % 3 === 0 ? route.abort() : route.continue();
  });

  await signInToApp(page, stack);
  const app = createApplicantApp(page);
  await app.advanceTo('Confirmation');

  await expectOneCompleteRequest(session, app);
});
