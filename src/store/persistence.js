/**
 * Mirrors the store to the device's key-value storage. A key is `v1/<slice>` or
 * `v1/<slice>/<eventId>`, so a change rewrites only the affected slice of the affected event.
 */
import {createSerialTask} from '../utils/async';

const FORMAT_VERSION = 'v1';
const SAVE_DELAY_MS = 250;
/** Unlike the caches, these cannot be fetched again, so a failure to read them is an error. */
const ESSENTIAL_SLICES = ['session', 'writeQueue'];
const ACCOUNT_SLICES = [...ESSENTIAL_SLICES, 'settings', 'events'];
const EVENT_SLICES = [
  'drafts',
  'members',
  'timeline',
  'documents',
  'requirements',
  'briefs',
  'messages',
];

function collectEntries(state) {
  const accountEntries = ACCOUNT_SLICES.map(slice => [`${FORMAT_VERSION}/${slice}`, state[slice]]);
  const eventEntries = EVENT_SLICES.flatMap(slice =>
    Object.entries(state[slice]).map(([eventId, data]) => [
      `${FORMAT_VERSION}/${slice}/${eventId}`,
      data,
    ]),
  );
  return new Map(state.session.userId ? [...accountEntries, ...eventEntries] : []);
}

/** Runs `operation`, and ignores its failure unless `key` holds an essential slice. */
async function accessKey(key, operation) {
  try {
    await operation();
  } catch (error) {
    if (ESSENTIAL_SLICES.includes(key.split('/')[1])) {
      throw error;
    }
    console.warn(`Cache key ${key} is not accessible: ${error.message}`);
  }
}

export function createPersistence(store, storage) {
  const savedEntries = new Map();
  let timeoutId = null;

  const saveTask = createSerialTask(async () => {
    const entries = collectEntries(store.getState());
    for (const [key, value] of entries) {
      if (savedEntries.get(key) !== value) {
        await accessKey(key, async () => {
          await storage.setItem(key, JSON.stringify(value));
          savedEntries.set(key, value);
        });
      }
    }
    for (const key of [...savedEntries.keys()].filter(savedKey => !entries.has(savedKey))) {
      await storage.removeItem(key);
      savedEntries.delete(key);
    }
  });

  /** Resolves once the current state is stored. */
  function saveState() {
    clearTimeout(timeoutId);
    timeoutId = null;
    return saveTask.run();
  }

  function scheduleSave() {
    timeoutId ??= setTimeout(
      () => saveState().catch(error => console.warn(`State was not saved: ${error.message}`)),
      SAVE_DELAY_MS,
    );
  }

  async function loadState() {
    const state = {};
    const loadEntry = async key => {
      // Registered first, so that sign-out also removes an unreadable entry.
      savedEntries.set(key, undefined);
      const [, slice, eventId] = key.split('/');
      const value = JSON.parse(await storage.getItem(key));
      savedEntries.set(key, value);
      state[slice] = eventId ? {...state[slice], [eventId]: value} : value;
    };

    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(`${FORMAT_VERSION}/`));
    await Promise.all(keys.map(key => accessKey(key, () => loadEntry(key))));
    return state;
  }

  return {loadState, saveState, scheduleSave};
}
