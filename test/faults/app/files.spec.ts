import sharp from 'sharp';
import { renderCardPhotos } from '../../../dev/samples';
import { createPageImage, createSolidImage } from '../../support/files';
import { expect, test } from './fixtures';

/** Attaches `image`, and gives what the app made of it, before the service has touched it. */
async function convertInApp(app, image) {
  await app.advanceTo('CardPhotos');
  await app.attachFile('card_front', await image.toBuffer());
  const dataUri = await app.getSlot('card_front').locator('img').first().getAttribute('src');
  return sharp(await (await fetch(dataUri)).arrayBuffer());
}

test('a large photo with an EXIF rotation is turned upright and reduced to 2,000 px', async ({
  app,
}) => {
  const photo = createPageImage(4000, 3000).withMetadata({ orientation: 6 }).jpeg();
  const converted = await convertInApp(app, photo);
  expect(await converted.metadata()).toMatchObject({ width: 1500, height: 2000 });
});

test('a transparent image in another format becomes a JPEG on white', async ({ app }) => {
  const converted = await convertInApp(app, createSolidImage(300, 200, 'transparent').webp());
  expect((await converted.metadata()).format).toBe('jpeg');
  expect((await converted.stats()).channels[0].min).toBe(255);
});

test('half a photo is refused as incomplete', async ({ app }) => {
  const photo = await createPageImage().jpeg().toBuffer();
  await app.advanceTo('CardPhotos');

  await app.attachFile('card_front', photo.subarray(0, photo.length / 2));

  await expect(app.getSlot('card_front')).toContainText(app.t('failures:incomplete_file.title'));
});

test('a card reading that met a busy service is tried again by itself', async ({ app, page }) => {
  const problem = { status: 503, contentType: 'application/problem+json', json: { code: 'busy' } };
  await page.route('/card-readings', (route) => route.fulfill(problem));
  const { front, back } = await renderCardPhotos({ seed: 7, tier: 'scan', person: app.person });
  await app.advanceTo('CardPhotos');
  await app.attachFile('card_front', front);
  await app.attachFile('card_back', back);
  await app.leaveScreen('CardPhotos');
  await expect(app.getText(app.t('newRequest:cardDetails.delayed.title'))).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });

  await expect(app.getField('card.cic')).toHaveValue(app.person.card.cic, { timeout: 120_000 });
});
