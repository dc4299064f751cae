/** Browser stand-ins for the native adapters. State is per tab, so two tabs can be two users. */
import Toast from 'react-native-toast-message';
import {toToastOptions} from '../../src/components/ToastHost';
import BrowserDateTimePicker from './BrowserDateTimePicker';
import * as files from './browserFiles';

const TOKEN_KEY = 'token';

const storage = {
  getAllKeys: async () => Object.keys(sessionStorage),
  getItem: async key => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async key => sessionStorage.removeItem(key),
};

function storeToken(token) {
  sessionStorage.setItem(TOKEN_KEY, token);
  document.body.classList.toggle('signed-in', token !== '');
}

function pickFile(accept) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const [file] = input.files;
      resolve({uri: URL.createObjectURL(file), name: file.name, mime: file.type});
    });
    input.click();
  });
}

function subscribeToEvents(target, types, listener) {
  types.forEach(type => target.addEventListener(type, listener));
  return () => types.forEach(type => target.removeEventListener(type, listener));
}

function showToast(toast) {
  Toast.show(toToastOptions(toast));
}

/** Shows a notification as a toast at the top. Scheduled ones fire only while the tab is open. */
function createNotifications() {
  let pressListener = null;
  let timeoutIds = [];

  async function showNotification({title, body, route}) {
    const toast = {
      title,
      text: body,
      action: {label: 'Open', onPress: () => pressListener?.(route)},
    };
    Toast.show({...toToastOptions(toast), position: 'top', topOffset: 72, visibilityTime: 4000});
  }

  async function replaceScheduledNotifications(notifications) {
    const MAX_TIMEOUT_MS = 2 ** 31 - 1;
    timeoutIds.forEach(clearTimeout);
    timeoutIds = notifications.map(notification =>
      setTimeout(
        showNotification,
        Math.min(notification.firesAt - Date.now(), MAX_TIMEOUT_MS),
        notification,
      ),
    );
  }

  return {
    getPermissions: async () => ({isDenied: false, allowsExactAlarms: true}),
    requestPermission: async () => {},
    showNotification,
    replaceScheduledNotifications,
    cancelAllNotifications: () => replaceScheduledNotifications([]),
    subscribeToPresses(listener) {
      pressListener = listener;
      return () => (pressListener = null);
    },
  };
}

export function createBrowserDevice() {
  const isForeground = () => document.visibilityState === 'visible';
  const {timeZone, hour12} = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  storeToken(sessionStorage.getItem(TOKEN_KEY) ?? '');

  return {
    storage,
    files,
    keystore: {
      getToken: async () => sessionStorage.getItem(TOKEN_KEY) || null,
      setToken: async token => storeToken(token),
      clearToken: async () => storeToken(''),
    },
    pickers: {
      pickDocument: () => pickFile('application/pdf,image/*'),
      pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx'),
      pickPhoto: () => pickFile('image/*'),
      takePhoto: () => pickFile('image/*'),
      requestCameraAccess: async () => true,
      isCameraDenied: async () => false,
    },
    notifications: createNotifications(),
    locale: {getTimeZone: () => timeZone, uses24HourClock: () => !hour12},
    network: {
      subscribe: listener =>
        subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine)),
    },
    lifecycle: {
      isForeground,
      subscribe: listener =>
        subscribeToEvents(document, ['visibilitychange'], () => listener(isForeground())),
    },
    system: {
      openUrl: async url => window.open(url),
      openSettings: async () => showToast({title: 'On a phone, this opens the system settings.'}),
      async shareText(text) {
        await navigator.clipboard.writeText(text);
        showToast({title: 'Copied to the clipboard'});
      },
      // A deep link is simulated by a fragment, such as `#muster://invite/ABC234`.
      subscribeToLinks: listener =>
        subscribeToEvents(window, ['hashchange'], () => listener(location.hash.slice(1))),
    },
    showToast,
    DateTimePicker: BrowserDateTimePicker,
  };
}
