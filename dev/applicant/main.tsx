import { App } from '@voter/applicant/app';
import { createDevice } from '@voter/applicant/create-device';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { createBrowserPush } from './browser-push';
import { NotificationTray } from './notification-tray';

// A phone keeps all of its real adapters.
const browserPush = Platform.OS === 'web' ? createBrowserPush() : null;
const device = { ...createDevice(), ...(browserPush && { push: browserPush }) };

registerRootComponent(() => (
  <>
    <App device={device} />
    {browserPush && <NotificationTray push={browserPush} />}
  </>
));
