import { execFile } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import { promisify } from 'node:util';
import { SetupError } from '../../../dev/setup-error';
import { exportWebApp } from '../../../scripts/export-app';
import { appDirectory, backOfficeDirectory } from './directories';

const BUILDS = {
  all: [buildApp, buildBackOffice],
  app: [buildApp],
  'back-office': [buildBackOffice],
  none: [],
};

/** Playwright's global set-up. A front end that BROWSER_TEST_BUILD omits keeps its last build. */
export default async function buildFrontEnds() {
  const builds = BUILDS[process.env.BROWSER_TEST_BUILD ?? 'all'];
  if (!builds) {
    throw new SetupError(`BROWSER_TEST_BUILD must be one of: ${Object.keys(BUILDS).join(', ')}.`);
  }
  await mkdir(appDirectory, { recursive: true });
  await mkdir(backOfficeDirectory, { recursive: true });
  await Promise.all(builds.map((runBuild) => runBuild()));
}

function buildApp() {
  return exportWebApp({ entry: 'development', outputDirectory: appDirectory });
}

function buildBackOffice() {
  const viteArguments = ['--outDir', backOfficeDirectory, '--emptyOutDir'];
  const npmArguments = ['run', 'build', '--workspace', 'apps/back-office', '--', ...viteArguments];
  return promisify(execFile)('npm', npmArguments);
}
