import { expect, test } from '../support/browser/applicant-fixtures';

test.use({ locale: 'en-US' });

test('4. Expired card: a card that expires the year before the election blocks', async ({
  app,
  stack,
}) => {
  const electionYear = Number(stack.election.electionDate.slice(0, 4));
  await app.advanceTo('CardDetails');
  await app.fillScreen('CardDetails');

  await app.getField('card.validityYear').fill(String(electionYear - 1));

  await expect(app.getText('Card not valid for this election')).toBeVisible();
  await expect(app.getButton('Next')).toBeDisabled();
});
