import { createPageImage } from '../../support/files';
import { screenNames } from '../../support/browser/applicant-app';
import { closeAndReopenApp, expect, expectOneCompleteRequest, test } from './fixtures';

test('closed at each step, the app resumes there and submits all that was entered', async ({
  app,
  page,
  session,
}) => {
  await app.advanceTo('CardPhotos');

  let tab = { ...app, page };
  for (const screen of screenNames.slice(screenNames.indexOf('CardPhotos'), -1)) {
    await tab.fillScreen(screen);
    await expect(tab.getText(app.t('documents:states.preparing'))).toHaveCount(0);
    tab = await closeAndReopenApp(tab.page);
    await tab.getButton(app.t('home:draft.continue')).click();
    await expect(tab.getTitle(screen)).toBeVisible();
    await tab.leaveScreen(screen);
  }

  await expectOneCompleteRequest(session, app);
});

test('closed with the camera open, the app keeps the first photo and asks for the second', async ({
  app,
  page,
}) => {
  const photo = await createPageImage().jpeg().toBuffer();
  await app.advanceTo('CardPhotos');
  await app.attachFile('card_front', photo, 'camera');
  await app.waitForUpload('card_front');
  const camera = page.waitForEvent('filechooser');
  await app
    .getSlot('card_back')
    .getByRole('button', { name: app.t('documents:sources.camera') })
    .click();
  await camera;

  const tab = await closeAndReopenApp(page);
  await tab.getButton(app.t('home:draft.continue')).click();

  await tab.waitForUpload('card_front');
  await tab.attachFile('card_back', photo, 'camera');
  await tab.waitForUpload('card_back');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('after one visit, the app opens offline with its draft', async ({
    app,
    page,
    context,
    stack,
  }) => {
    await app.advanceTo('Address');
    await app.fillScreen('Address');
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
    await context.setOffline(true);
    // The emulation does not reach a service worker's own requests.
    stack.http.server.prependListener('request', (request) => request.socket.destroy());

    const tab = await closeAndReopenApp(page);
    await tab.getButton(app.t('home:draft.continue')).click();

    await expect(tab.getField('address.street')).toHaveValue(app.person.address.street);
  });
});
