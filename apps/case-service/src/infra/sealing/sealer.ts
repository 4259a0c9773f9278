import { createHmac, type KeyObject } from 'node:crypto';
import { MINUTE_MS } from '@voter/rules';
import type { Sweep } from '../jobs/job';
import { decrypt, encrypt } from './cipher';
import { getNewestKey, type KeyPurpose, type WorkingKey } from './keyring';

// A sealed value is: format version (1 byte), key generation (4), nonce, ciphertext, tag.
const FORMAT_VERSION = 1;
const HEADER_BYTES = 5;

/** 128 bits rule out collisions and keep the look-up indexes half the size. */
const HASH_BYTES = 16;

/**
 * `context` names where a value is stored, such as `request:<id>`. A value opens only under the
 * context that sealed it, so it cannot be moved to another row or file.
 */
export interface Sealer {
  seal: (context: string, plaintext: Uint8Array) => Buffer;
  open: (context: string, sealed: Buffer) => Promise<Buffer>;
  sealJson: (context: string, value: unknown) => Buffer;
  openJson: <Value>(context: string, sealed: Buffer) => Promise<Value>;
  /** A keyed hash for look-ups. Equal values hash differently in different domains. */
  hash: (domain: string, value: string | Uint8Array) => Buffer;
  getKey: (purpose: Exclude<KeyPurpose, 'sealing' | 'lookup'>) => KeyObject;
  /** Picks up the sealing key that a rotation added. */
  reloadKeys: () => Promise<void>;
}

export async function createSealer(loadKeys: () => Promise<WorkingKey[]>): Promise<Sealer> {
  let workingKeys = await loadKeys();
  const lookupKey = getNewestKey(workingKeys, 'lookup').key;

  async function reloadKeys(): Promise<void> {
    const loaded = await loadKeys();
    // Keys are only ever added, so a shorter list comes from a reload that was overtaken.
    if (loaded.length > workingKeys.length) workingKeys = loaded;
  }

  function findSealingKey(generation: number): KeyObject | undefined {
    return workingKeys.find(
      (workingKey) => workingKey.purpose === 'sealing' && workingKey.generation === generation,
    )?.key;
  }

  function seal(context: string, plaintext: Uint8Array): Buffer {
    const { generation, key } = getNewestKey(workingKeys, 'sealing');
    const header = Buffer.alloc(HEADER_BYTES);
    header.writeUInt8(FORMAT_VERSION, 0);
    header.writeUInt32BE(generation, 1);
    return Buffer.concat([header, ...encrypt(key, `${FORMAT_VERSION}:${context}`, plaintext)]);
  }

  async function open(context: string, sealed: Buffer): Promise<Buffer> {
    const version = sealed.readUInt8(0);
    if (version !== FORMAT_VERSION) throw new Error(`Unknown sealed format version ${version}`);

    const generation = sealed.readUInt32BE(1);
    if (!findSealingKey(generation)) await reloadKeys();
    const key = findSealingKey(generation);
    if (!key) throw new Error(`Unknown sealing key generation ${generation}`);
    return decrypt(key, `${version}:${context}`, sealed.subarray(HEADER_BYTES));
  }

  return {
    seal,
    open,
    sealJson: (context, value) => seal(context, Buffer.from(JSON.stringify(value))),
    // The tag proves that the text is what `sealJson` wrote under this context.
    openJson: async <Value>(context: string, sealed: Buffer) =>
      JSON.parse((await open(context, sealed)).toString()) as Value,
    hash: (domain, value) =>
      createHmac('sha256', lookupKey)
        .update(`${domain}\0`)
        .update(value)
        .digest()
        .subarray(0, HASH_BYTES),
    getKey: (purpose) => getNewestKey(workingKeys, purpose).key,
    reloadKeys,
  };
}

export const keyReload: Sweep<{ sealer: Sealer }> = {
  name: 'reload-keys',
  intervalMs: MINUTE_MS,
  run: ({ sealer }) => sealer.reloadKeys(),
};
