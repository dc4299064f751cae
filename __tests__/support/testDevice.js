function createEmitter() {
  const listeners = new Set();
  return {
    emit: value => [...listeners].forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

function createStorage() {
  const entries = new Map();
  return {
    entries,
    getAllKeys: async () => [...entries.keys()],
    getItem: async key => entries.get(key) ?? null,
    setItem: jest.fn(async (key, value) => entries.set(key, value)),
    removeItem: async key => entries.delete(key),
  };
}

/** A picked file carries its `bytes`, and the URI of a download is its cache key. */
function createFiles() {
  const uploads = new Map();
  const downloads = new Map();

  async function storeFile({bytes, name, mime}, id) {
    uploads.set(id, bytes);
    return {id, name, mime, sizeBytes: bytes.length};
  }

  return {
    uploads,
    downloads,
    storeFile,
    storeText: (text, id) =>
      storeFile({bytes: Buffer.from(text), name: 'text.txt', mime: 'text/plain'}, id),
    compressImage: jest.fn(async file => file),
    createUploadPart: async ({id, name}) => new File([uploads.get(id)], name),
    listFileIds: async () => [...uploads.keys()],
    deleteFile: async ({id}) => uploads.delete(id),
    deleteAllFiles: async () => [uploads, downloads].forEach(files => files.clear()),
    findDownload: async ({cacheKey}) => (downloads.has(cacheKey) ? cacheKey : null),
    async downloadFile({url, headers, cacheKey}) {
      const response = await fetch(url, {headers});
      downloads.set(cacheKey, Buffer.from(await response.arrayBuffer()));
      return {status: response.status, uri: cacheKey};
    },
    openFile: jest.fn(),
    shareFile: jest.fn(),
  };
}

function createNotifications() {
  const presses = createEmitter();
  const notifications = {
    scheduled: [],
    pressNotification: presses.emit,
    subscribeToPresses: presses.subscribe,
    getPermissions: jest.fn(async () => ({
      isDenied: false,
      allowsExactAlarms: true,
    })),
    requestPermission: jest.fn(),
    showNotification: jest.fn(async () => {}),
    replaceScheduledNotifications: async scheduled => Object.assign(notifications, {scheduled}),
    cancelAllNotifications: () => notifications.replaceScheduledNotifications([]),
  };
  return notifications;
}

/** Creates in-memory adapters, with additional members through which a test controls them. */
export function createTestDevice() {
  let token = null;
  const links = createEmitter();
  return {
    storage: createStorage(),
    files: createFiles(),
    notifications: createNotifications(),
    keystore: {
      getToken: async () => token,
      setToken: async value => (token = value),
      clearToken: async () => (token = null),
    },
    pickers: {
      pickDocument: jest.fn(),
      pickSpreadsheet: jest.fn(),
      pickPhoto: jest.fn(),
      takePhoto: jest.fn(),
      requestCameraAccess: jest.fn(async () => true),
      isCameraDenied: jest.fn(async () => false),
    },
    locale: {getTimeZone: () => 'America/Los_Angeles', uses24HourClock: () => true},
    network: createEmitter(),
    lifecycle: {...createEmitter(), isForeground: () => true},
    system: {
      openUrl: jest.fn(async () => {}),
      openSettings: jest.fn(),
      shareText: jest.fn(),
      subscribeToLinks: links.subscribe,
      openLink: links.emit,
    },
    showToast: jest.fn(),
  };
}
