import type { Page } from '@playwright/test';
import { wording, type Locale } from '@voter/rules';
import { createPageImage } from '../files';
import { completeHostedSignIn } from './sign-in';
import type { Stack } from './stack';
import { createTourSteps, type InspectState } from './tour-steps';

/** Visits each screen from Welcome to the folio, in its main states, and inspects each one. */
export async function tourApplicantApp(
  page: Page,
  stack: Stack,
  locale: Locale,
  inspectState: InspectState,
) {
  const { app, pressButton, inspectWhenShown, inspectDialog } = createTourSteps(
    page,
    locale,
    inspectState,
  );
  const { t } = app;

  await page.goto('/app/');
  await inspectWhenShown('welcome:continue', 'welcome');
  await page.getByRole('checkbox').click();
  await pressButton('welcome:continue');
  await inspectWhenShown('signIn:action', 'sign-in');
  await page.context().setOffline(true);
  await pressButton('signIn:action');
  await inspectWhenShown('signIn:unavailable.title', 'sign-in-unavailable');
  await page.context().setOffline(false);
  await pressButton('retry');
  await completeHostedSignIn(page, stack, app.person.email);
  await inspectWhenShown('home:empty.title', 'home-empty');

  await app.advanceTo('Modality');
  await app.fillScreen('Modality');
  await inspectState('modality');
  await app.leaveScreen('Modality');
  await inspectState('card-photos-empty');
  await app.advanceTo('CardDetails', 'CardPhotos');
  await app.getField('card.validityYear').fill('2001');
  await app.getField('card.cic').fill('12345678');
  await pressButton('fields:whereIsThis');
  await app.getButton(t('fields:whereIsThis')).last().click();
  await inspectWhenShown('fields:errors.card_expired', 'card-errors');

  await app.advanceTo('PersonalData', 'CardDetails');
  await app.getButton(wording[locale].targets['person.residenceCountry']).click();
  await inspectDialog('country-picker');
  await app.fillScreen('PersonalData');
  await inspectState('personal-data');
  await app.leaveScreen('PersonalData');
  await app.getField('address.postalCode').fill('123');
  await app.getField('address.street').focus();
  await inspectWhenShown('fields:warnings.postal_code_pattern', 'address-warning');

  await app.advanceTo('Documents', 'Address');
  await app.attachFile('address_proof', Buffer.from('plain text'));
  await app.attachFile('stay_proof', await createPageImage(800, 600).linear(0.1).jpeg().toBuffer());
  await inspectWhenShown('documents:advice.dark.title', 'documents-problems');
  await pressButton('documents:view');
  await inspectDialog('enlarged-photo');
  await pressButton('documents:sources.pad');
  await inspectDialog('signature-pad');

  await pressButton('newRequest:exit');
  await inspectWhenShown('home:draft.notSent', 'home-draft');
  await pressButton('home:draft.delete');
  await inspectDialog('delete-draft');
  await app.waitForSave();
  // Leaving a screen goes back in the history, which would abort a navigation in progress.
  await page.waitForURL('/app/');
  await page.goto('/app/new/review');
  await inspectWhenShown('newRequest:review.problems', 'review-errors');
  await page
    .getByRole('button', { name: t('documents:states.missing') })
    .first()
    .click();
  await page.context().setOffline(true);
  await app.advanceTo('Review', 'Documents');
  await inspectWhenShown('newRequest:review.connect', 'review-offline');
  await page.context().setOffline(false);

  await app.leaveScreen('Review');
  await inspectState('confirmation');
  await pressButton('back');
  await inspectWhenShown('home:relatives.title', 'home-submitted');
  await page.context().setOffline(true);
  await inspectWhenShown('freshness.offline', 'home-offline');
}
