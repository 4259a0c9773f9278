import { mkdir } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { renderAddressProof, renderCardPhotos } from '../dev/samples';
import { claimNextCase } from '../test/back-office/support/pages';
import { REVIEWER_VIEWPORT, signInAs } from '../test/back-office/support/sign-in';
import { createApplicantApp } from '../test/support/browser/applicant-app';
import buildFrontEnds from '../test/support/browser/build-front-ends';
import { getChromiumLaunchOptions } from '../dev/chromium';
import { signInToApp } from '../test/support/browser/sign-in';
import { startStack, type Stack } from '../test/support/browser/stack';

const OUTPUT_DIRECTORY = 'docs/screenshots';

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForLoadState('networkidle');
  const image = await page.screenshot({ animations: 'disabled' });
  await sharp(image).webp({ quality: 80 }).toFile(`${OUTPUT_DIRECTORY}/${name}.webp`);
}

async function captureApplicantJourney(page: Page, stack: Stack): Promise<void> {
  const app = createApplicantApp(page);
  const { person } = app;
  const { front, back } = await renderCardPhotos({ seed: 1, tier: 'scan', person });

  await page.goto('/app/');
  await page.getByRole('checkbox').waitFor();
  await saveScreenshot(page, 'app-welcome');

  await signInToApp(page, stack, person.email);
  await app.advanceTo('CardPhotos');
  await app.attachFile('card_front', front, 'camera');
  await app.attachFile('card_back', back, 'camera');
  await app.leaveScreen('CardPhotos');
  await page.getByRole('radio', { checked: true }).waitFor();
  await saveScreenshot(page, 'app-card-details');

  await app.leaveScreen('CardDetails');
  await app.advanceTo('Documents', 'PersonalData');
  await app.attachFile('address_proof', await renderAddressProof(person, { format: 'jpeg' }));
  await app.getButton(app.t('documents:sources.pad')).click();
  await app.drawSignature();
  await saveScreenshot(page, 'app-signature');

  await app.getButton(app.t('documents:pad.confirm')).click();
  await app.leaveScreen('Documents');
  await app.leaveScreen('Review');
  await app.getText('Recibida el').waitFor();
  await saveScreenshot(page, 'app-confirmation');

  await captureCasePage(await page.context().newPage(), stack);
  await observeAddressProof(stack, page.url().split('/').at(-2));
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.getButton(app.t('newRequest:confirmation.viewRequest')).click();
  await app.getButton(app.t('requestDetail:actions.respond')).waitFor();
  await saveScreenshot(page, 'app-observed-dark');
}

async function captureCasePage(page: Page, stack: Stack): Promise<void> {
  await page.setViewportSize(REVIEWER_VIEWPORT);
  await signInAs(page, stack, 'reviewer');
  await claimNextCase(page);
  await saveScreenshot(page, 'back-office-case');
  await page.close();
}

async function observeAddressProof(stack: Stack, id: string): Promise<void> {
  const supervisor = await stack.createStaff('supervisor');
  await supervisor.call('POST /review/requests/:id/release', { params: { id }, body: {} });
  const claim = await supervisor.call('POST /review/requests/:id/claim', {
    params: { id },
    body: {},
  });
  const observations = [{ target: 'address_proof', reasonCode: 'too_old' }];
  await supervisor.call('POST /review/requests/:id/observations', {
    params: { id },
    body: { version: claim.body.version, observations },
  });
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await buildFrontEnds();
const browser = await chromium.launch(getChromiumLaunchOptions());
const stack = await startStack();
try {
  const context = await browser.newContext({
    baseURL: stack.url,
    locale: 'es-MX',
    timezoneId: 'America/Los_Angeles',
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
  });
  await captureApplicantJourney(await context.newPage(), stack);
} finally {
  await browser.close();
  await stack.stop();
}
