import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';
import { isLoopbackHost, type DevOptions } from './options';
import { getDevUrls } from './settings';

export interface DevServer {
  stop: () => Promise<void>;
}

/** Starts Expo for the browser and for phones. `onExit` is called if it ends by itself. */
export function startAppServer(options: DevOptions, onExit: () => void): DevServer {
  const { ports, publicHost } = options;
  const urls = getDevUrls(options);
  const cwd = new URL('applicant/', import.meta.url);
  const cliPath = createRequire(cwd).resolve('expo/bin/cli');
  const hostFlag = isLoopbackHost(publicHost) ? '--localhost' : '--lan';
  const cliArguments = ['start', '--go', hostFlag, '--port', String(ports.app)];
  const expo = spawn(process.execPath, [cliPath, ...cliArguments], {
    cwd,
    // Without a terminal, Expo neither clears the screen nor captures Ctrl-C.
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
      EXPO_PUBLIC_SERVICE_URL: urls.service,
      EXPO_PUBLIC_DEV_CONSOLE_URL: urls.console,
    },
  });
  expo.stdout.pipe(process.stdout);
  expo.once('exit', onExit);
  const exited = once(expo, 'exit');
  process.once('exit', () => expo.kill('SIGKILL'));

  return {
    async stop() {
      expo.off('exit', onExit).kill();
      await exited;
    },
  };
}

/** Requests the web bundle, which Metro would otherwise build while the first visitor waits. */
export async function prebuildWebBundle({ ports }: DevOptions): Promise<void> {
  const page = await fetch(`http://127.0.0.1:${ports.app}/`, { headers: { accept: 'text/html' } });
  const bundlePath = /<script src="(\/[^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
  if (bundlePath) await fetch(new URL(bundlePath, page.url), { method: 'HEAD' });
}

export async function startBackOfficeServer({ ports }: DevOptions): Promise<DevServer> {
  const vite = await createServer({
    root: fileURLToPath(new URL('../apps/back-office', import.meta.url)),
    clearScreen: false,
    logLevel: 'warn',
    server: {
      host: '127.0.0.1',
      port: ports.backOffice,
      strictPort: true,
      // The back office calls its own origin, which in production is the service's.
      proxy: { '^/(staff|review|admin|elections|media)/': `http://127.0.0.1:${ports.service}` },
    },
  });
  await vite.listen();
  return { stop: () => vite.close() };
}
