import { mkdir } from 'node:fs/promises';
import { SetupError } from '../../../dev/setup-error';
import { buildBackOffice } from '../../../scripts/build-back-office';
import { exportWebApp } from '../../../scripts/export-app';
import { appDirectory, backOfficeDirectory } from './directories';

const BUILDS = {
  all: [buildApp, buildStaffSite],
  app: [buildApp],
  'back-office': [buildStaffSite],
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

function buildStaffSite() {
  return buildBackOffice(backOfficeDirectory);
}
