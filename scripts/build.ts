import { buildBackOffice } from './build-back-office';
import { bundleService } from './bundle-service';
import { exportWebApp } from './export-app';
import { precompressDirectory } from './precompress';

const BACK_OFFICE_DIRECTORY = 'apps/back-office/dist';

console.log('Building the app, the back office and the service…');
await Promise.all([
  exportWebApp({ entry: 'production', outputDirectory: 'apps/applicant/dist' }),
  buildBackOffice(BACK_OFFICE_DIRECTORY).then(() => precompressDirectory(BACK_OFFICE_DIRECTORY)),
]);
// Last, because check-build.js takes the service's bundle as proof of a whole build.
await bundleService('apps/case-service/dist');
console.log('Built. Next: npm run admin -- migrate, then npm start.');
