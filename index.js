// First, because uuid needs the random numbers that this provides.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createDeviceServices } from './src/services/device/deviceServices';

const services = createDeviceServices();

function Termpenny() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Termpenny);
