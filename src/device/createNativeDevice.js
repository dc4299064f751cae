import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {AppState, Linking, Share} from 'react-native';
import {getTimeZone, uses24HourClock} from 'react-native-localize';
import Toast from 'react-native-toast-message';
import {toToastOptions} from '../components/ToastHost';
import * as files from './files';
import * as keystore from './keystore';
import NativeDateTimePicker from './NativeDateTimePicker';
import {createNotificationAdapter} from './notifications';
import * as pickers from './pickers';

/** Creates the adapters for iOS and Android. `docs/architecture.md` lists their contracts. */
export function createNativeDevice() {
  // The app judges reachability by its own server, so NetInfo need not probe a third party.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    storage: createAsyncStorage('muster'),
    keystore,
    files,
    pickers,
    notifications: createNotificationAdapter(),
    locale: {getTimeZone, uses24HourClock},
    network: {subscribe: subscribeToNetwork},
    lifecycle: {
      isForeground: () => AppState.currentState === 'active',
      subscribe: subscribeToLifecycle,
    },
    system: {
      openUrl: url => Linking.openURL(url),
      openSettings: () => Linking.openSettings(),
      shareText: message => Share.share({message}),
      subscribeToLinks,
    },
    showToast: toast => Toast.show(toToastOptions(toast)),
    DateTimePicker: NativeDateTimePicker,
  };
}

/** NetInfo also reports signal strength; only a change of connectivity is passed on. */
function subscribeToNetwork(listener) {
  let wasConnected = true;
  return NetInfo.addEventListener(state => {
    const isConnected = state.isConnected !== false;
    if (isConnected !== wasConnected) {
      wasConnected = isConnected;
      listener(isConnected);
    }
  });
}

function subscribeToLinks(listener) {
  Linking.getInitialURL().then(url => url && listener(url));
  const subscription = Linking.addEventListener('url', ({url}) => listener(url));
  return () => subscription.remove();
}

function subscribeToLifecycle(listener) {
  const subscription = AppState.addEventListener('change', status => listener(status === 'active'));
  return () => subscription.remove();
}
