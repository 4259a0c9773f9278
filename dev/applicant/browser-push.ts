import type { Push, PushPermission, Subscribe } from '@voter/applicant/device';

const POLL_INTERVAL_MS = 1000;

/** What a phone's operating system would keep. Tests set the first two. */
const storageKeys = {
  consoleUrl: 'devConsoleUrl',
  permission: 'devPushPermission',
  token: 'devPushToken',
  dismissedCount: 'devPushDismissedCount',
};

interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: unknown;
}

export interface BrowserPush extends Push {
  /** The messages in the tray, oldest first. */
  getMessages: () => PushMessage[];
  onMessagesChange: Subscribe;
  tapMessage: (message: PushMessage) => void;
  dismissMessages: () => void;
}

/** Stands in for remote push by polling the dev console for what the service has sent. */
export function createBrowserPush(): BrowserPush {
  const consoleUrl =
    localStorage.getItem(storageKeys.consoleUrl) ?? process.env.EXPO_PUBLIC_DEV_CONSOLE_URL;
  const [onMessagesChange, emitMessagesChange] = createEvent();
  const [onReceive, emitReceive] = createEvent();
  const [onTap, emitTap] = createEvent<unknown>();
  let messages: PushMessage[] = [];

  const getDismissedCount = (): number => Number(localStorage.getItem(storageKeys.dismissedCount));

  function clearTray(dismissedCount: number): void {
    localStorage.setItem(storageKeys.dismissedCount, String(dismissedCount));
    messages = [];
    emitMessagesChange();
  }
  const dismissMessages = (): void => clearTray(getDismissedCount() + messages.length);

  async function pollMessages(): Promise<void> {
    if (!consoleUrl || !localStorage.getItem(storageKeys.token)) return;
    // The dev console documents this shape.
    const sent = (await (await fetch(`${consoleUrl}/push`)).json()) as PushMessage[];
    const token = localStorage.getItem(storageKeys.token);
    const ownMessages = sent.filter(({ to }) => to === token);
    // A restarted console has forgotten its messages.
    if (ownMessages.length < getDismissedCount()) clearTray(0);

    const received = ownMessages.slice(getDismissedCount());
    if (received.length === messages.length) return;
    messages = received;
    emitMessagesChange();
    emitReceive();
  }
  // While the console is unreachable nothing arrives, as on a phone without signal.
  setInterval(() => void pollMessages().catch(() => undefined), POLL_INTERVAL_MS);

  return {
    getPermission: () => Promise.resolve(readPermission()),
    requestPermission() {
      if (readPermission() !== 'denied') localStorage.setItem(storageKeys.permission, 'granted');
      return Promise.resolve(readPermission());
    },
    getToken() {
      const token =
        localStorage.getItem(storageKeys.token) ?? `ExponentPushToken[${crypto.randomUUID()}]`;
      localStorage.setItem(storageKeys.token, token);
      return Promise.resolve(token);
    },
    unregister() {
      localStorage.removeItem(storageKeys.token);
      clearTray(0);
      return Promise.resolve();
    },
    onReceive,
    onTap,
    getMessages: () => messages,
    onMessagesChange,
    dismissMessages,
    tapMessage({ data }) {
      dismissMessages();
      emitTap(data);
    },
  };
}

function readPermission(): PushPermission {
  const permission = localStorage.getItem(storageKeys.permission);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

function createEvent<Event = void>(): [subscribe: Subscribe<Event>, emit: (event: Event) => void] {
  const listeners = new Set<(event: Event) => void>();
  return [
    (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    (event) => listeners.forEach((listener) => listener(event)),
  ];
}
