import sharp from 'sharp';
import { createPdf } from '../support/files';
import {
  createAnsweredCase,
  createCaseWithAddressProof,
  createSubmittedCase,
} from './support/cases';
import { expect, test } from './support/fixtures';
import { acceptCase, claimNextCase, getButton } from './support/pages';
import { createFaxPdf, createScriptedPdf } from './support/pdf-files';
import { signInAs } from './support/sign-in';

test.beforeEach(({ page, stack }) => signInAs(page, stack, 'reviewer'));

async function measureBrightness(locator) {
  const { channels } = await sharp(await locator.screenshot()).stats();
  return channels[0].mean;
}

test('focusing a field shows the document that proves it', async ({ page, stack }) => {
  await createSubmittedCase(stack);
  await claimNextCase(page);

  await page.getByRole('button', { name: 'OCR number' }).focus();

  await expect(page.getByRole('figure')).toHaveText(['Back of the card']);
});

test('the signature is shown beside the card', async ({ page, stack }) => {
  await createSubmittedCase(stack);
  await claimNextCase(page);

  await getButton(page, 'Signature').click();

  await expect(page.getByRole('figure')).toHaveText([
    'Front of the card',
    'Back of the card',
    'Signature',
  ]);
});

test('a failed check links to its evidence', async ({ page, stack }) => {
  await createSubmittedCase(stack, { address: { postalCode: '123' } });
  await claimNextCase(page);

  await getButton(page.getByRole('region', { name: 'Automatic checks' }), 'Postal code').click();

  await expect(page.getByRole('figure')).toHaveText(['Proof of address']);
});

test('a duplicate voter links to the other case', async ({ page, stack }) => {
  const { request: first } = await createSubmittedCase(stack);
  const { request: other } = await createSubmittedCase(stack, {
    card: { voterKey: first.card.voterKey },
  });
  await claimNextCase(page);

  await page.getByRole('link', { name: other.folio }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(other.card.fullName);
});

test('a long list of other cases is collapsed until it is opened', async ({ page, stack }) => {
  const proof = await createPdf();
  for (let count = 0; count < 4; count++) await createCaseWithAddressProof(stack, proof);
  await claimNextCase(page);
  const checks = page.getByRole('region', { name: 'Automatic checks' });
  await expect(checks.getByRole('link')).toHaveCount(0);

  await checks.getByText('3 other cases').click();

  await expect(checks.getByRole('link')).toHaveCount(3);
});

test("the next case's files are downloaded before the decision", async ({ page, stack }) => {
  await createSubmittedCase(stack);
  const { request: next } = await createSubmittedCase(stack);
  const downloads = next.documents.map(({ mediaId }) =>
    page.waitForResponse((response) => response.url().includes(mediaId)),
  );
  await claimNextCase(page);
  await Promise.all(downloads);
  await page.route('**/media/**', (route) => route.abort());

  await acceptCase(page);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(next.card.fullName);
  await expect(page.getByRole('figure').getByRole('img')).toHaveCount(4);
});

test('the plus key enlarges the document', async ({ page, stack }) => {
  await createSubmittedCase(stack);
  await claimNextCase(page);
  const image = page.getByRole('img', { name: 'Front of the card' });
  const { width } = await image.boundingBox();

  await page.keyboard.press('+');

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(1.3 * width);
});

test('rotating turns a landscape document upright, inside its pane', async ({ page, stack }) => {
  await createSubmittedCase(stack);
  await claimNextCase(page);
  const pane = page.getByRole('figure', { name: 'Front of the card' });

  await getButton(pane, 'Rotate').click();

  const { width, height } = await pane.getByRole('img').boundingBox();
  expect(height).toBeGreaterThan(width);
  expect(height).toBeLessThan((await pane.boundingBox()).height);
});

test('a long PDF draws only the pages in view', async ({ page, stack }) => {
  await createCaseWithAddressProof(stack, await createPdf({ pageCount: 100 }));
  await claimNextCase(page);
  const secondPage = page.getByRole('img', { name: 'Page 2 of 100' });
  const lastPage = page.getByRole('img', { name: 'Page 100 of 100' });
  await expect(secondPage.locator('canvas')).toBeVisible();

  await lastPage.scrollIntoViewIfNeeded();

  await expect(lastPage.locator('canvas')).toBeVisible();
  await expect(secondPage.locator('canvas')).toHaveCount(0);
});

test('a fax-compressed scan is drawn', async ({ page, stack }) => {
  await createCaseWithAddressProof(stack, await createFaxPdf());

  await claimNextCase(page);

  await expect
    .poll(() => measureBrightness(page.getByRole('img', { name: 'Page 1 of 1' })))
    .toBeLessThan(64);
});

test("a PDF's script does not run", async ({ page, stack }) => {
  const alerts = [];
  page.on('dialog', (dialog) => {
    alerts.push(dialog.message());
    return dialog.dismiss();
  });
  await createCaseWithAddressProof(stack, await createScriptedPdf());

  await claimNextCase(page);

  await expect(page.locator('canvas')).toBeVisible();
  expect(alerts).toEqual([]);
});

test('a document that failed to load blocks acceptance until it loads', async ({ page, stack }) => {
  const { request } = await createSubmittedCase(stack);
  const frontUrl = `**/media/${request.card.frontImageId}?*`;
  await page.route(frontUrl, (route) => route.fulfill({ body: 'not an image' }));

  await getButton(page, 'Next case').click();

  await expect(page.getByText('You cannot accept: a document did not load.')).toBeVisible();
  await expect(getButton(page, 'Accept')).toBeDisabled();
  await page.unroute(frontUrl);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Accept')).toBeEnabled();
});

test('expired file URLs are refreshed', async ({ page, stack }) => {
  await createSubmittedCase(stack);
  await page.route('**/review/next-case', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(/expires=\d+/g, 'expires=1');
    await route.fulfill({ contentType: 'application/json', body });
  });
  const expiredResponse = page.waitForResponse(/expires=1&/);

  await claimNextCase(page);

  expect((await expiredResponse).ok()).toBe(false);
  await expect(page.getByRole('figure').getByRole('img')).toHaveCount(4);
});

test('a returning case shows the old value beside the new, with the reply', async ({
  page,
  stack,
}) => {
  await createAnsweredCase(stack);

  await claimNextCase(page);

  const observations = page.getByRole('region', { name: 'Observations' });
  await expect(observations.getByRole('definition')).toHaveText(['90012', '90013']);
  await expect(observations).toContainText('I mistyped the last digit.');
});

test('the history opens an earlier document beside its replacement', async ({ page, stack }) => {
  await createAnsweredCase(stack);
  await claimNextCase(page);

  await page.getByRole('tab', { name: 'History' }).click();
  await getButton(page, 'Compare with the earlier file').click();

  await expect(page.getByRole('img', { name: 'Earlier file' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Proof of address' })).toBeVisible();
});

test('an internal note appears with its author', async ({ page, stack }) => {
  await createSubmittedCase(stack);
  await claimNextCase(page);

  await page.getByRole('tab', { name: 'Notes' }).click();
  // Typed key by key, since these letters are also shortcuts.
  await page.getByLabel('Internal note').pressSequentially('Called today');
  await getButton(page, 'Add note').click();

  await expect(page.getByRole('listitem')).toHaveText(/Renata Olvera.*Called today/);
});
