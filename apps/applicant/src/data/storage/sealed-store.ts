import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Device } from '../../device/device';

/** Raise it, and convert older values in `parseRecord`, when a stored shape changes incompatibly. */
const FORMAT_VERSION = 1;
const RETRY_DELAY_MS = 3000;

export type ReadonlyStore<Value> = Omit<StoreApi<Value>, 'setState'>;

export interface SealedStore<Value> extends ReadonlyStore<Value> {
  /**
   * Applies `change` in memory at once, and saves it in the background. `change` must be pure,
   * because it is applied again if another tab has changed the stored value meanwhile.
   */
  update: (change: (value: Value) => Value) => void;
  /** Takes in other tabs' changes and saves this tab's. Never rejects. */
  sync: () => Promise<void>;
  isSaveFailing: ReadonlyStore<boolean>;
  /** Stops all further writes. */
  close: () => void;
}

export async function openSealedStore<Value extends object>(
  { storage, runExclusive }: Pick<Device, 'storage' | 'runExclusive'>,
  key: string,
  initialValue: Value,
): Promise<SealedStore<Value>> {
  const { setState, ...memory } = createStore<Value>(() => initialValue);
  const isSaveFailing = createStore<boolean>(() => false);
  const unsavedChanges: ((value: Value) => Value)[] = [];
  let lastSeenJson: string | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  async function loadExternalChanges(): Promise<void> {
    const bytes = await storage.read(key);
    const json = bytes && new TextDecoder().decode(bytes);
    if (json === lastSeenJson) return;

    const storedValue = json ? parseRecord(json, initialValue) : initialValue;
    lastSeenJson = json;
    setState(
      unsavedChanges.reduce((value, change) => change(value), storedValue),
      true,
    );
  }

  async function saveChanges(): Promise<void> {
    const changeCount = unsavedChanges.length;
    if (changeCount === 0 || isClosed) return;

    const json = JSON.stringify({ version: FORMAT_VERSION, value: memory.getState() });
    await storage.write(key, new TextEncoder().encode(json));
    lastSeenJson = json;
    unsavedChanges.splice(0, changeCount);
  }

  async function sync(): Promise<void> {
    if (isClosed) return;
    try {
      await runExclusive(key, () => loadExternalChanges().then(saveChanges));
      isSaveFailing.setState(false);
    } catch {
      isSaveFailing.setState(true);
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => void sync(), RETRY_DELAY_MS);
    }
  }

  const unsubscribe = storage.onExternalChange((changedKey) => {
    if (changedKey === key) void sync();
  });
  await sync();

  return {
    ...memory,
    sync,
    isSaveFailing,
    update(change) {
      const value = change(memory.getState());
      if (value === memory.getState()) return;
      unsavedChanges.push(change);
      setState(value, true);
      void sync();
    },
    close() {
      isClosed = true;
      clearTimeout(retryTimer);
      unsubscribe();
    },
  };
}

/** A property that was added after the record was written takes its initial value. */
function parseRecord<Value extends object>(json: string, initialValue: Value): Value {
  // The seal proves that this app wrote the record.
  const { version, value } = JSON.parse(json) as { version: number; value: Value };
  // Throwing keeps an outdated tab from overwriting what a newer release wrote.
  if (version > FORMAT_VERSION) throw new Error(`Unsupported record version ${version}`);
  return { ...initialValue, ...value };
}
