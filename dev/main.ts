import { homedir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { StartupError } from '../apps/case-service/src/infra/startup-error';
import { startConsole } from './console/server';
import { createDatabaseIfMissing, getDatabaseName, getDatabaseUrl } from './database';
import { seedDemoData } from './demo/seed-demo-data';
import { prebuildWebBundle, startAppServer, startBackOfficeServer } from './front-ends';
import { parseDevOptions } from './options';
import { checkPortsAreFree, waitUntilListening } from './ports';
import { getDevSettings } from './settings';
import { startStandInService } from './stand-in-service';
import { printAddresses, printSignInCode } from './terminal';

const SHUTDOWN_TIMEOUT_MS = 5000;

const runningServers: { stop: () => Promise<void> }[] = [];
let isShuttingDown = false;

async function startDevelopment(): Promise<void> {
  const options = parseDevOptions(process.argv.slice(2));
  const { ports, publicHost } = options;
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await checkPortsAreFree(Object.values(ports));

  // Outside the clone, so that every clone that opens this database finds its files.
  const directoryName = encodeURIComponent(getDatabaseName(databaseUrl));
  const mediaDirectory = join(homedir(), '.voter-registration', 'media', directoryName);
  const serviceOptions = { databaseUrl, mediaDirectory, settings: getDevSettings(options) };

  runningServers.push(startAppServer(options, () => void shutDown(1)));
  await seedDemoData(serviceOptions, () =>
    console.log('Seeding the demo cases (first start only)…'),
  );

  const service = await startStandInService({
    ...serviceOptions,
    publicHost,
    port: ports.service,
    onMail: printSignInCode,
  });
  service.jobRunner.start();
  runningServers.push(service, await startConsole(service, ports.console));
  runningServers.push(await startBackOfficeServer(options));
  await waitUntilListening(ports.app);
  printAddresses(options);

  // Expo prints a failed build itself.
  await prebuildWebBundle(options).catch(() => undefined);
}

async function shutDown(exitCode: number): Promise<void> {
  // One Ctrl-C arrives twice: from the terminal, and forwarded by npm.
  if (isShuttingDown) return;
  isShuttingDown = true;
  const stopped = Promise.allSettled(runningServers.map((server) => server.stop()));
  await Promise.race([stopped, delay(SHUTDOWN_TIMEOUT_MS)]);
  process.exit(exitCode);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void shutDown(0));

await startDevelopment().catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  return shutDown(1);
});
