import { homedir } from 'node:os';
import { join } from 'node:path';
import { startConsole } from './console/server';
import { getDatabaseName } from './database';
import { seedDemoData } from './demo/seed-demo-data';
import {
  prebuildWebBundle,
  startAppServer,
  startBackOfficeServer,
  type DevServer,
} from './front-ends';
import type { DevOptions } from './options';
import { waitUntilListening } from './ports';
import { getDevSettings } from './settings';
import { startStandInService } from './stand-in-service';
import { printAddresses, printSeedingNotice, printSignInCode } from './terminal';

interface ServerListeners {
  onServerStart: (server: DevServer) => void;
  onExpoExit: () => void;
}

export async function startServers(
  options: DevOptions,
  databaseUrl: string,
  { onServerStart, onExpoExit }: ServerListeners,
): Promise<void> {
  const { ports, publicHost } = options;
  const mediaDirectory = getMediaDirectory(databaseUrl);
  const serviceOptions = { databaseUrl, mediaDirectory, settings: getDevSettings(options) };
  await seedDemoData(serviceOptions, printSeedingNotice);

  // The front ends go first, so that everything is up once the service reports ready.
  onServerStart(startAppServer(options, onExpoExit));
  onServerStart(await startBackOfficeServer(options));
  await waitUntilListening(ports.app);

  const service = await startStandInService({
    ...serviceOptions,
    publicHost,
    port: ports.service,
    onMail: printSignInCode,
  });
  onServerStart(service);
  onServerStart(await startConsole(service, ports.console));
  service.jobRunner.start();
  printAddresses(options);

  // Expo prints a failed build itself.
  await prebuildWebBundle(options).catch(() => undefined);
}

/** Outside the clone, so that every clone that opens the database also finds its files. */
function getMediaDirectory(databaseUrl: string): string {
  const directoryName = encodeURIComponent(getDatabaseName(databaseUrl));
  return join(homedir(), '.voter-registration', 'media', directoryName);
}
