import { existsSync } from 'node:fs';
import process from 'node:process';

if (!existsSync('apps/case-service/dist/main.js')) {
  process.stderr.write('There is no production build. Run: npm run build\n');
  process.exitCode = 1;
}
