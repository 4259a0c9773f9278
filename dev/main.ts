import { setTimeout as delay } from 'node:timers/promises';
import { StartupError } from '../apps/case-service/src/infra/startup-error';
import { createDatabaseIfMissing, getDatabaseUrl } from './database';
import type { DevServer } from './front-ends';
import { parseDevOptions } from './options';
import { checkPortsAreFree } from './ports';

const SHUTDOWN_TIMEOUT_MS = 5000;

const runningServers: DevServer[] = [];
let isShuttingDown = false;

async function startDevelopment(): Promise<void> {
  const options = parseDevOptions(process.argv.slice(2));
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  await checkPortsAreFree(Object.values(options.ports));

  // Imported after the checks, since loading the service and Vite takes seconds.
  const { startServers } = await import('./start-servers');
  await startServers(options, databaseUrl, {
    onServerStart: (server) => runningServers.push(server),
    onExpoExit: () => void shutDown(1),
  });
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
  if (!isShuttingDown) console.error(error instanceof StartupError ? error.message : error);
  return shutDown(1);
});
