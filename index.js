// uuid needs this polyfill before any other module loads.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { apiUrl, name } from './app.json';
import { createDeviceServices } from './src/adapters/deviceServices';
import { App } from './src/App';
import { createSessionManager } from './src/session/createSessionManager';

const services = createDeviceServices(apiUrl);
const sessionManager = createSessionManager(services);

AppRegistry.registerComponent(name, () => () => createElement(App, { services, sessionManager }));
