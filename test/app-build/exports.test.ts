import { readFile, readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runExpo } from '../../scripts/export-app';
import { createTemporaryDirectory } from '../support/temporary-directory';

const EXPORT_TIMEOUT_MS = 900_000;

/** Exports the production entry, and gives the path of every module in its bundles. */
async function listExportedModules(platform: string) {
  const directory = await createTemporaryDirectory();
  // Hermes's compiler has no binary for Arm Linux, and bytecode holds the same modules.
  const options = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', directory];
  await runExpo('production', ['export', '--platform', platform, ...options]);

  const names = await readdir(directory, { recursive: true });
  const sourceMaps = await Promise.all(
    names.filter((name) => name.endsWith('.map')).map((name) => readFile(join(directory, name))),
  );
  return sourceMaps.flatMap((sourceMap) => JSON.parse(sourceMap).sources);
}

test.each([
  ['android', 'sealed-storage.ts'],
  ['ios', 'sealed-storage.ts'],
  ['web', 'sealed-storage.web.ts'],
])(
  'the %s export holds its real adapters and nothing from dev/ or test/',
  async (platform, adapterName) => {
    const modules = await listExportedModules(platform);
    const ownModules = modules.filter((path) => !path.includes('node_modules/'));

    expect(ownModules).toContainEqual(expect.stringContaining(`src/device/${adapterName}`));
    expect(ownModules.filter((path) => /(^|\/)(dev|test|bench)\/|\.test\./.test(path))).toEqual([]);
  },
  EXPORT_TIMEOUT_MS,
);
