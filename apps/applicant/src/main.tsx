import { registerRootComponent } from 'expo';
import { App } from './app';
import { createDevice } from './device/create-device';

const device = createDevice();

registerRootComponent(() => <App device={device} />);
