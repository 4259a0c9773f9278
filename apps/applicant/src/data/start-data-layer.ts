import type { Device } from '../device/device';
import { followAccountScope, type AccountScope } from './account-scope';
import { attachPickedFile } from './attachments/attach-file';
import { openDeviceScope, type DeviceScope } from './device-scope';
import { holdLinkUntilSignedIn, openLink } from './notices/pending-link';
import { parsePushData, parseRequestUrl } from './notices/request-link';
import { completeSignIn } from './session/sign-in';
import type { ReadonlyStore } from './storage/sealed-store';

export interface DataLayer {
  deviceScope: DeviceScope;
  accountScope: ReadonlyStore<AccountScope | null>;
}

// Android can recreate the app's view while JavaScript keeps running. A second data layer would
// handle every link again, and redeeming an authorization code twice ends the session.
const dataLayers = new WeakMap<Device, Promise<DataLayer>>();

/** Opens the stores, and takes up whatever started or interrupted the app. Waits for no network. */
export async function startDataLayer(device: Device): Promise<DataLayer> {
  const isFirstStart = !dataLayers.has(device);
  const opening = dataLayers.get(device) ?? openDataLayer(device);
  dataLayers.set(device, opening);
  const [dataLayer] = await Promise.all([opening, device.startup.loadHeadingFont()]);

  await recoverCapture(dataLayer.accountScope.getState());
  // When only the view was recreated, a running capture or upload may still need its file.
  if (isFirstStart) device.sharing.removeTemporaryFiles();

  const initialUrl = await device.links.getInitialUrl();
  if (initialUrl) handleUrl(dataLayer.deviceScope, initialUrl);
  return dataLayer;
}

async function openDataLayer(device: Device): Promise<DataLayer> {
  const deviceScope = await openDeviceScope(device);
  const accountScope = await followAccountScope(deviceScope);
  device.links.onUrl((url) => handleUrl(deviceScope, url));
  device.push?.onTap((data) => handleTap(deviceScope, data));
  return { deviceScope, accountScope };
}

async function recoverCapture(scope: AccountScope | null): Promise<void> {
  const slot = scope?.work.getState().captureSlot;
  if (!slot) return;

  const photo = await scope.device.picker.recoverPhoto?.();
  if (photo?.ok) await attachPickedFile(scope, slot, photo.value);
  scope.work.update((work) => ({ ...work, captureSlot: null }));
}

function handleUrl(scope: DeviceScope, url: string): void {
  const link = parseRequestUrl(url);
  if (!link) void completeSignIn(scope, url);
  else if (scope.device.links.hasAddressBar) void holdLinkUntilSignedIn(scope, link);
  else openLink(scope, link);
}

function handleTap(scope: DeviceScope, data: unknown): void {
  const link = parsePushData(data);
  if (link) openLink(scope, link);
}
