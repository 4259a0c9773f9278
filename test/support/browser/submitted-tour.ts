import type { Page } from '@playwright/test';
import { wording, type Locale } from '@voter/rules';
import { createClaimedCase } from '../cases';
import { signInToApp } from './sign-in';
import type { Stack } from './stack';
import { createTourSteps, type InspectState } from './tour-steps';

/** Visits each screen that follows a submission, and Settings, and inspects each one. */
export async function tourSubmittedRequest(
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
  const { applicant, request, takeAction } = await createClaimedCase(stack);
  const detailPath = `/app/requests/${request.id}`;
  const openDetail = () => page.goto(detailPath);
  const pressRow = (key: string) =>
    page
      .getByRole('button', { name: app.t(key) })
      .first()
      .click();
  await signInToApp(page, stack, applicant.email);

  await takeAction('unlock', { fields: ['address.postalCode'] });
  await openDetail();
  await inspectWhenShown('requestDetail:status.editable.title', 'detail-editable');
  await pressButton('requestDetail:actions.edit');
  await inspectWhenShown('corrections:edit.save', 'edit');

  const observations = [
    { target: 'card.cic', reasonCode: 'data_differs' },
    { target: 'address_proof', reasonCode: 'too_old', message: 'El recibo es de mayo.' },
  ];
  await takeAction('observations', { observations });
  await openDetail();
  await inspectWhenShown('requestDetail:actions.respond', 'detail-observed');
  await pressButton('requestDetail:actions.respond');
  await inspectWhenShown('corrections:observations.send', 'observations');
  const replyFields = page.getByRole('textbox', { name: app.t('corrections:observations.reply') });
  for (const replyField of await replyFields.all()) await replyField.fill('Es correcto.');
  await pressButton('corrections:observations.send');
  await inspectWhenShown('requestDetail:status.pending.title', 'detail-answered');
  await page.waitForURL(detailPath);

  await takeAction('accept');
  await openDetail();
  await inspectWhenShown('requestDetail:status.accepted.title', 'detail-accepted');
  await pressButton('requestDetail:actions.cancel');
  await page.getByRole('radio', { name: wording[locale].cancelReasons.wrong_data }).click();
  await inspectWhenShown('cancel:helpline.title', 'cancel');

  await takeAction('revoke', { reasonCode: 'duplicate' }, await stack.createStaff('supervisor'));
  await openDetail();
  await inspectWhenShown('requestDetail:newRequest.start', 'detail-rejected');
  await pressButton('requestDetail:newRequest.start');
  await pressButton('newRequest:exit');
  await pressButton('home:settings');
  await inspectWhenShown('settings:myData', 'settings');
  for (const row of ['signOut', 'deleteLocalData', 'deleteAccount']) {
    await pressRow(`settings:${row}.label`);
    await inspectDialog(`settings-${row}`);
  }
}
