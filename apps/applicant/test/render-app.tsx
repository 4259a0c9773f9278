import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/app';
import { createTranslator } from '../src/locales/translator';
import { createTestDevice } from './test-device';

// The presets' `fetch` has no network behind it, so the app gets Node's.
const node = runInThisContext('({ fetch, Blob, FormData })');
globalThis.fetch = node.fetch;

configure({ asyncUtilTimeout: 60_000 });

export const { t } = createTranslator('es');

const serviceUrl = process.env.TEST_SERVICE_URL;
const phoneMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export async function callTestRoute(name: string, body = {}) {
  const response = await fetch(`${serviceUrl}/test/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** A test device that talks to the real service, and whose browser signs in as `email`. */
export function createPhone(email = `${randomUUID()}@example.org`) {
  return createTestDevice({
    serviceUrl,
    signInBrowser: {
      clientId: 'voter-phone',
      redirectUri: 'registrovoto://sign-in',
      createRequest: () => callTestRoute('hosted-sign-in', { email }),
      openPage: async (redirectUrl) => redirectUrl,
    },
    uploadFile({ url, headers, fields, file }) {
      const body = new node.FormData();
      for (const [name, value] of Object.entries(fields)) body.set(name, value);
      body.set('file', new node.Blob([file.bytes]));
      return fetch(url, { method: 'POST', headers, body });
    },
  });
}

export function renderApp(device) {
  return render(
    <SafeAreaProvider initialMetrics={phoneMetrics}>
      <App device={device} />
    </SafeAreaProvider>,
  );
}

/** Only the device's storage survives, as when the process is killed. */
export function restartApp(device) {
  screen.unmount();
  return renderApp({ ...device });
}

export const findHeading = (name: string) => screen.findByRole('heading', { name });

/** Waits for an enabled control with this name, and presses the first. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const [control] = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(control);
}

export async function signInFromWelcome() {
  await pressControl(t('welcome:privacy.consent'), 'checkbox');
  await pressControl(t('welcome:continue'));
  await pressControl(t('signIn:action'));
}
