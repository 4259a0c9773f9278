import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

/** Writes the back office as the service serves it at `/back-office/`. */
export async function buildBackOffice(outputDirectory: string): Promise<void> {
  const viteArguments = ['--outDir', resolve(outputDirectory), '--emptyOutDir'];
  await promisify(execFile)(
    'npm',
    ['run', 'build', '--workspace', 'apps/back-office', '--', ...viteArguments],
    { env: { ...process.env, NODE_ENV: 'production' } },
  );
}
