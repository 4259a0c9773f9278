import { beforeAll, expect, test } from 'vitest';
import { runDuringDatabaseOutage } from '../../support/database-faults';
import { startFaultProxy } from '../../support/fault-proxy';
import { findUnusedPort } from '../../../dev/ports';
import { useTestService } from '../../support/service';
import { POLL_OPTIONS, useServiceProcesses } from '../../support/service-process';

const service = useTestService();
const { startInstance } = useServiceProcesses(service);
let instance, metricsPort;

beforeAll(async () => {
  const mailProxy = await startFaultProxy(service.mail.url);
  mailProxy.refuseConnections();
  const applicant = await service.createApplicant();
  await applicant.call('PATCH /account', { body: { pushToken: 'not an Expo token' } });
  await applicant.submitRequest();

  metricsPort = await findUnusedPort();
  instance = await startInstance({ METRICS_PORT: metricsPort, SMTP_URL: mailProxy.url });
  return mailProxy.stop;
});

const readMetrics = async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
const expectSample = (sample) => expect.poll(readMetrics, POLL_OPTIONS).toContain(`\n${sample}\n`);

test('the public port serves no metrics', async () => {
  expect((await fetch(`${instance.url}/metrics`)).status).toBe(404);
});

test("every process's requests are counted", async () => {
  await Promise.all(Array.from({ length: 20 }, () => fetch(`${instance.url}/health/live`)));

  await expectSample(
    'http_request_duration_seconds_count{method="GET",route="/health/live",status="200"} 20',
  );
});

test('a notice that waits for the mail server is counted once', () =>
  expectSample('notices_pending{channel="email"} 1'));

test('a refused notice is counted once', () => expectSample('notices_failed{channel="push"} 1'));

test('without the database, only the notice counts are missing', () =>
  runDuringDatabaseOutage(service, () =>
    expect
      .poll(readMetrics, POLL_OPTIONS)
      .toSatisfy((text) => /^process_cpu/m.test(text) && !/^notices_/m.test(text)),
  ));
