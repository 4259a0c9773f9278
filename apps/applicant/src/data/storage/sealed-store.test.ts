import { expect, onTestFinished, test } from 'vitest';
import { createTestDevice } from '../../../test/test-device';
import { openSealedStore } from './sealed-store';

async function openStore(device) {
  const store = await openSealedStore(device, 'record', { street: '', city: '' });
  onTestFinished(store.close);
  return { ...store, patch: (patch) => store.update((value) => ({ ...value, ...patch })) };
}

const readStoredValue = async (device) => (await openStore(device)).getState();
const encodeRecord = (record) => new TextEncoder().encode(JSON.stringify(record));

test('a change is visible before it is saved', async () => {
  const store = await openStore(createTestDevice());
  store.patch({ city: 'Köln' });
  expect(store.getState().city).toBe('Köln');
});

test('the last of many rapid changes survives a restart', async () => {
  const device = createTestDevice();
  const store = await openStore(device);
  for (const city of ['東', '東京', '東京都']) store.patch({ city });
  await store.sync();
  expect((await readStoredValue(device)).city).toBe('東京都');
});

test('simultaneous changes from two tabs are both kept', async () => {
  const device = createTestDevice();
  const [firstTab, secondTab] = [await openStore(device), await openStore(device)];
  firstTab.patch({ street: 'Elm' });
  secondTab.patch({ city: 'Austin' });
  await secondTab.sync();
  expect(await readStoredValue(device)).toEqual({ street: 'Elm', city: 'Austin' });
});

test('a full storage is reported', async () => {
  const device = createTestDevice();
  const store = await openStore(device);
  device.storage.isFull = true;
  store.patch({ city: 'Austin' });
  await store.sync();
  expect(store.isSaveFailing.getState()).toBe(true);
});

test('a change that a full storage refused is saved once there is room', async () => {
  const device = createTestDevice();
  const store = await openStore(device);
  device.storage.isFull = true;
  store.patch({ city: 'Austin' });
  await store.sync();
  device.storage.isFull = false;
  await store.sync();
  expect((await readStoredValue(device)).city).toBe('Austin');
  expect(store.isSaveFailing.getState()).toBe(false);
});

test('a version 1 record opens, and a property that it lacks takes its initial value', async () => {
  const device = createTestDevice();
  await device.storage.write('record', encodeRecord({ version: 1, value: { street: 'Elm' } }));
  expect(await readStoredValue(device)).toEqual({ street: 'Elm', city: '' });
});

test("a newer release's record is never overwritten", async () => {
  const device = createTestDevice();
  const record = encodeRecord({ version: 999, value: {} });
  await device.storage.write('record', record);
  const store = await openStore(device);
  store.patch({ city: 'Austin' });
  await store.sync();
  expect(await device.storage.read('record')).toEqual(record);
});

test('a closed store writes nothing', async () => {
  const device = createTestDevice();
  const store = await openStore(device);
  store.patch({ city: 'Austin' });
  store.close();
  expect((await readStoredValue(device)).city).toBe('');
});
