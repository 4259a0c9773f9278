import { expect, test } from '../support/browser/submitted-fixtures';

test.use({ locale: 'en-US' });

test('11. Cancel closed: after cancelClosesAt the detail has no cancel action', async ({
  app,
  stack,
}) => {
  await app.openRequest();
  await expect(app.getButton('Cancel request')).toBeVisible();

  await stack.moveClock(new Date(stack.election.cancelClosesAt));
  await app.openRequest();

  await expect(app.getButton('Download the receipt (PDF)')).toBeVisible();
  await expect(app.getButton('Cancel request')).toHaveCount(0);
});
