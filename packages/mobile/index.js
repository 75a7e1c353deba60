// Phone entry: creates the native services and the store outside React, so
// that a ride continues while no screen is mounted.

import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { createAppServices } from './src/services/appServices';
import {
  createNativeServices,
  registerBackgroundTasks,
} from './src/services/native';
import { createAppStore } from './src/store';

registerBackgroundTasks();

const services = createAppServices(createNativeServices());
const store = createAppStore(services);

function Root() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(name, () => Root);
