import { expect, expectOneCompleteRequest, openTab, signOut, test } from './fixtures';

test('two tabs that type at once keep both fields whole', async ({ app, page }) => {
  await app.advanceTo('Address');
  const tab = await openTab(page, page.url());
  await tab.getTitle('Address').waitFor();

  await Promise.all([
    app.getField('address.street').pressSequentially('Avenida de los Insurgentes'),
    tab.getField('address.city').pressSequentially('San Miguel de Allende'),
  ]);

  for (const view of [app, tab]) {
    await expect(view.getField('address.street')).toHaveValue('Avenida de los Insurgentes');
    await expect(view.getField('address.city')).toHaveValue('San Miguel de Allende');
  }
});

test('a submission in one tab shows its folio in the other', async ({ app, page, session }) => {
  await app.advanceTo('Review');
  await app.waitForSave();
  const tab = await openTab(page, page.url());
  await tab.getTitle('Review').waitFor();

  await app.leaveScreen('Review');

  expect(await tab.readFolio()).toBe(await app.readFolio());
  await expectOneCompleteRequest(session, app);
});

test('two tabs that need a refresh at once do not sign each other out', async ({
  app,
  page,
  session,
}) => {
  const tab = await openTab(page);
  await tab.getText(app.t('home:empty.title')).waitFor();
  const pages = [page, tab.page];

  // Reuse of a refresh token ends the session only in the round after it.
  for (let round = 0; round < 3; round++) {
    await session.ageAccessToken();
    const responses = pages.map((view) => view.waitForResponse('/requests'));
    await Promise.all(pages.map((view) => view.reload()));
    expect((await Promise.all(responses)).map((response) => response.status())).toEqual([200, 200]);
  }
});

test('signing out in one tab signs out the other', async ({ app, page }) => {
  const tab = await openTab(page);
  await tab.getTitle('Home').waitFor();

  await signOut(app);

  await expect(tab.getText(app.t('welcome:title'))).toBeVisible();
});
