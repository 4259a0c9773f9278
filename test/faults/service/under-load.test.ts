import sharp from 'sharp';
import { beforeAll, expect, test, vi } from 'vitest';
import { noticeTexts } from '../../../apps/case-service/src/features/notices/notice-texts';
import { startFaultProxy } from '../../support/fault-proxy';
import { useTestService } from '../../support/service';
import { POLL_OPTIONS, useServiceProcesses } from '../../support/service-process';
import { runWithoutMediaStore } from '../../support/upload';
import { startJourneyLoad } from './journey-load';

const NOTICE_KINDS = ['submitted', 'in_review', 'observed', 'answered', 'accepted'];
const NOTICE_TITLES = NOTICE_KINDS.map((kind) => noticeTexts.es.kinds[kind].title);
const CONNECTION_CUT_COUNT = 6;

// This service only reads the results. It runs no jobs, and no fault reaches its connections.
const service = useTestService();
const { startInstance } = useServiceProcesses(service);
let instances, journeys;

beforeAll(async () => {
  const proxies = await Promise.all(
    [service.databaseUrl, service.mail.url, service.push.url].map(startFaultProxy),
  );
  const [databaseProxy, mailProxy, pushProxy] = proxies;
  const settings = {
    PUBLIC_URL: service.url,
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: mailProxy.url,
    EXPO_BASE_URL: pushProxy.url,
  };
  instances = await Promise.all([
    startInstance(settings),
    startInstance({ ...settings, PROCESS_COUNT: '1' }),
  ]);

  const load = await startJourneyLoad(
    service,
    instances.map(({ url }) => url),
  );
  await load.waitForWrites(35);
  process.kill(instances[0].listWorkerPids()[0], 'SIGKILL');
  await cutConnectionsRepeatedly(load, databaseProxy);
  await interruptMediaStore();
  await interruptServer(load, mailProxy);
  await interruptServer(load, pushProxy);
  instances[1].child.kill('SIGKILL');

  journeys = await load.stop();
  for (const journey of journeys) journey.stored = (await journey.call('GET /account/export')).body;
  return () => Promise.all(proxies.map((proxy) => proxy.stop()));
}, 600_000);

async function cutConnectionsRepeatedly(load, proxy) {
  for (let index = 0; index < CONNECTION_CUT_COUNT; index += 1) {
    await load.waitForWrites(12);
    proxy.cutConnections();
  }
}

function interruptMediaStore() {
  const hasReportedOutage = ({ listLogEntries }) =>
    listLogEntries('The media store is unavailable').length > 0;
  return runWithoutMediaStore(service, () =>
    vi.waitUntil(() => instances.some(hasReportedOutage), POLL_OPTIONS),
  );
}

async function interruptServer(load, proxy) {
  proxy.refuseConnections();
  await vi.waitUntil(() => proxy.getRefusedCount() > 0, POLL_OPTIONS);
  await load.waitForWrites(20);
  proxy.resumeForwarding();
}

test('every acknowledged request is stored once, with each status change once', () => {
  expect(journeys.length).toBeGreaterThanOrEqual(12);
  for (const { id, folio, stored } of journeys) {
    const statusEvents = ['submitted', 'in_review', 'observed', 'in_review', 'accepted'].map(
      (to) => ({ to }),
    );
    expect(stored.requests).toMatchObject([{ id, folio, statusEvents }]);
  }
});

test('every acknowledged file is stored once, and opens', async () => {
  async function describeUpload({ mediaId, url }) {
    const { width, height } = await sharp(await (await fetch(url)).arrayBuffer()).metadata();
    return { mediaId, width, height };
  }

  for (const { files, stored } of journeys) {
    expect(await Promise.all(stored.uploads.map(describeUpload))).toEqual(files);
  }
});

test('every acknowledged answer is stored once', () => {
  for (const { reply, files, stored } of journeys) {
    expect(stored.requests[0]).toMatchObject({
      observations: [{ reply }],
      revisions: [{ changes: [{ target: 'address_proof', after: files.at(-1).mediaId }] }],
    });
  }
});

test('every acknowledged write is audited once', () => {
  for (const { stored } of journeys) {
    // A reviewer's repeated write is audited as a read.
    const writes = stored.activity.filter(({ action }) => action !== 'case_read');
    expect(writes.map(({ action }) => action)).toEqual([
      'account_updated',
      'consent_given',
      ...Array(4).fill('file_uploaded'),
      'request_submitted',
      'case_claimed',
      'case_observed',
      'file_uploaded',
      'request_answered',
      'case_claimed',
      'case_accepted',
      'account_exported',
    ]);
  }
});

test('every notice arrives by e-mail', async () => {
  for (const { email, folio } of journeys) {
    const listSubjects = () =>
      new Set(service.mail.messages.filter(({ to }) => to === email).map(({ subject }) => subject));
    const expectedSubjects = new Set(NOTICE_TITLES.map((title) => `${title} (${folio})`));
    await expect.poll(listSubjects, POLL_OPTIONS).toEqual(expectedSubjects);
  }
});

test('every notice arrives by push', async () => {
  for (const { pushToken } of journeys) {
    const listTitles = () =>
      new Set(service.push.messages.filter(({ to }) => to === pushToken).map(({ title }) => title));
    await expect.poll(listTitles, POLL_OPTIONS).toEqual(new Set(NOTICE_TITLES));
  }
});

test('a fault is answered as busy, never as an internal error', () => {
  const responses = instances.flatMap(({ listLogEntries }) => listLogEntries('Request completed'));
  const serverErrors = responses.map(({ status }) => status).filter((status) => status >= 500);
  expect(new Set(serverErrors)).toEqual(new Set([503]));
});

test('no worker exits but the one that was killed', () => {
  const exits = instances.flatMap(({ listLogEntries }) => listLogEntries('Service process exited'));
  expect(exits).toMatchObject([{ signal: 'SIGKILL' }]);
});
