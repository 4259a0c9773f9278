import { readFile, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

/** Writes a `.br` and a `.gz` beside each text file, for the service to send as they are. */
export async function precompressDirectory(directory: string): Promise<void> {
  const names = await readdir(directory, { recursive: true });
  const textNames = names.filter((name) => /\.(?:html|m?js|css|svg)$/.test(name));
  await Promise.all(textNames.map((name) => precompressFile(join(directory, name))));
}

async function precompressFile(path: string): Promise<void> {
  const content = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${path}.gz`, await promisify(gzip)(content));
}
