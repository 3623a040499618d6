// uuid needs this polyfill before any other module loads.
import 'react-native-get-random-values';
import { AppRegistry, TurboModuleRegistry, type TurboModule } from 'react-native';
import { createStore } from 'zustand';
import { name } from '../app.json';
import { createDeviceServices } from '../src/adapters/deviceServices';
import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { createSessionManager } from '../src/session/createSessionManager';
import { INITIAL_DEVICE_STATE } from './fakes/deviceState';
import { createFakeBilling } from './fakes/fakeBilling';
import { createFakePush } from './fakes/fakePush';
import { DEFAULT_API_PORT } from './ports';

interface SourceCodeModule extends TurboModule {
  getConstants: () => { scriptURL: string };
}

// The development API runs on the computer from which Metro served this bundle.
const { scriptURL } =
  TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
const apiUrl = `http://${new URL(scriptURL).hostname}:${DEFAULT_API_PORT}`;

const services: Services = {
  ...createDeviceServices(apiUrl),
  billing: createFakeBilling(() => 'active'),
  push: createFakePush(createStore(() => INITIAL_DEVICE_STATE)),
};
const sessionManager = createSessionManager(services);

AppRegistry.registerComponent(name, () => () => (
  <App services={services} sessionManager={sessionManager} />
));
