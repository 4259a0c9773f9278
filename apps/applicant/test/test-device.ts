import { randomUUID } from 'node:crypto';
import { fail } from '@voter/client';
import { Mutex } from 'async-mutex';
import type { Device } from '../src/device/device';

const doNothing = () => undefined;
const subscribeToNothing = () => doNothing;

/** Set `isFull` to make writes fail. */
function createMemoryStorage() {
  const values = new Map();
  const storage = {
    isFull: false,
    read: async (key) => values.get(key) ?? null,
    async write(key, bytes) {
      if (storage.isFull) throw new Error('No space left on device');
      values.set(key, bytes);
    },
    remove: async (key) => void values.delete(key),
    listKeys: async () => [...values.keys()],
    onExternalChange: subscribeToNothing,
  };
  return storage;
}

/** A device that keeps everything in memory. `overrides` supplies whatever reaches the service. */
export function createTestDevice(overrides: Partial<Device> = {}) {
  const mutexes = {};
  return {
    languages: ['es'],
    createId: randomUUID,
    storage: createMemoryStorage(),
    runExclusive: (name, task) => (mutexes[name] ??= new Mutex()).runExclusive(task),
    picker: {
      pickFile: async () => fail('camera_denied'),
      recoverPhoto: async () => fail('cancelled'),
    },
    convertImage: async (bytes) => ({ bytes, format: 'png' }),
    sharing: { shareFile: async () => undefined, removeTemporaryFiles: doNothing },
    signInBrowser: { clientId: 'voter-phone' },
    links: {
      hasAddressBar: false,
      getInitialUrl: async () => null,
      onUrl: subscribeToNothing,
      openUrl: doNothing,
      openSettings: doNothing,
    },
    getCoordinates: async () => fail('location_denied'),
    push: null,
    isOnline: { get: () => true, subscribe: subscribeToNothing },
    isForeground: { get: () => true, subscribe: subscribeToNothing },
    copyText: async () => true,
    startup: {
      loadHeadingFont: async () => undefined,
      hideSplash: doNothing,
      enableOfflineUse: doNothing,
    },
    ...overrides,
  };
}
