import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeDevice} from './src/device/createNativeDevice';

// Babel inlines MUSTER_API_URL, which `babel.config.js` requires for a release bundle.
const apiUrl = __DEV__
  ? (process.env.MUSTER_API_URL ?? 'http://127.0.0.1:8080')
  : process.env.MUSTER_API_URL;
const device = createNativeDevice();

function Root() {
  return <App device={device} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
