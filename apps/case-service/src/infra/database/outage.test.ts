import { expect, test } from 'vitest';
import { runDuringDatabaseOutage } from '../../../../../test/support/database-faults';
import { useTestService } from '../../../../../test/support/service';
import { runWithoutMediaStore } from '../../../../../test/support/upload';

const service = useTestService();

const getStatus = async (path) => (await fetch(new URL(path, service.url))).status;

test('a write is busy during an outage and succeeds after it', async () => {
  const applicant = await service.createApplicant();
  const changeLocale = () => applicant.call('PATCH /account', { body: { locale: 'en' } });

  const response = await runDuringDatabaseOutage(service, changeLocale);

  expect(response.body).toMatchObject({ status: 503, code: 'busy' });
  expect(response.headers.get('retry-after')).toBe('1');
  await expect.poll(changeLocale, { timeout: 60_000 }).toHaveProperty('status', 200);
});

test('readiness follows the database, and liveness does not', async () => {
  const getStatuses = () => Promise.all(['/health/ready', '/health/live'].map(getStatus));
  expect(await runDuringDatabaseOutage(service, getStatuses)).toEqual([503, 200]);
  await expect.poll(getStatuses, { timeout: 60_000 }).toEqual([200, 200]);
});

test('readiness follows the media store', async () => {
  const getReadiness = () => getStatus('/health/ready');
  expect(await runWithoutMediaStore(service, getReadiness)).toBe(503);
  await expect.poll(getReadiness, { timeout: 60_000 }).toBe(200);
});
