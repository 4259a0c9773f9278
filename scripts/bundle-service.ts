import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import servicePackage from '../apps/case-service/package.json' with { type: 'json' };

export const SERVICE_DIRECTORY = fileURLToPath(new URL('../apps/case-service', import.meta.url));

/**
 * Replaces `outputDirectory` with `main.js`, `admin.js` and each worker, as siblings. Registry
 * packages are imported at run time, so the directory must be inside `SERVICE_DIRECTORY`.
 */
export async function bundleService(outputDirectory: string): Promise<void> {
  const sourceDirectory = join(SERVICE_DIRECTORY, 'src');
  const sourcePaths = await readdir(sourceDirectory, { recursive: true });
  const workerPaths = sourcePaths.filter((path) => path.endsWith('-worker.ts'));

  await rm(outputDirectory, { recursive: true, force: true });
  await build({
    entryPoints: ['main.ts', 'admin.ts', ...workerPaths].map((path) => join(sourceDirectory, path)),
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: Object.keys(servicePackage.dependencies).filter(
      (name) => !name.startsWith('@voter/'),
    ),
  });
}
