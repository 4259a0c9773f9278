import { existsSync } from 'node:fs';
import { homedir } from 'node:os';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';
import { SetupError } from './setup-error';

const COMMAND_NAMES = ['chromium', 'google-chrome', 'google-chrome-stable', 'chromium-browser'];
const MACOS_APP_NAMES = ['Chromium', 'Google Chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      // Nothing under test may depend on, or call, a host other than this one.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
    ],
  };
}

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const usualPaths = [
    ...COMMAND_NAMES.flatMap((name) => PATH.split(delimiter).map((parent) => join(parent, name))),
    ...MACOS_APP_NAMES.flatMap((name) =>
      ['/', homedir()].map((root) => join(root, `Applications/${name}.app/Contents/MacOS/${name}`)),
    ),
  ];
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : usualPaths).find(existsSync);
  if (!executablePath) {
    throw new SetupError(
      `Found no Chromium or Chrome at ${CHROMIUM_PATH || 'the usual paths'}. ` +
        'Install one, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
