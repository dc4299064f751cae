import {fireEventAsync, render, screen, waitFor, within} from '@testing-library/react-native';
import {TextInput, View} from 'react-native';
import App from '../../App';
import {createStore} from '../../src/store/createStore';
import {closeConnection, requestSignInCode, signIn} from '../../src/store/sessionActions';
import {EVENT_NAME, stack, startProxy} from './fixtures';
import {createTestDevice} from './testDevice';

const WINDOW_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** All apps share one tree, because Testing Library ignores events on an earlier `render`. */
const runningPhones = new Set();
let launchCount = 0;

function DateTimePicker({onClose}) {
  return <TextInput aria-label="Picker value" onChangeText={onClose} />;
}

function renderPhones() {
  const tree = (
    <View>
      {[...runningPhones].map(({launchId, device, proxy}) => (
        <View key={launchId} testID={launchId}>
          <App device={device} apiUrl={proxy.url} windowMetrics={WINDOW_METRICS} />
        </View>
      ))}
    </View>
  );
  screen.rerender(tree);
}

beforeEach(() => {
  runningPhones.clear();
  render(<View />);
});

/** One phone with its own adapters and network connection, operated by role and label. */
export class TestPhone {
  device = {...createTestDevice(), DateTimePicker};

  /** Creates a phone that is signed in to `account`, if given. The app is not running yet. */
  static async create(account) {
    const phone = Object.assign(new TestPhone(), {proxy: await startProxy()});
    if (account) {
      const {email} = account.user;
      const store = createStore({device: phone.device, apiUrl: stack.apiUrl});
      await store.dispatch(requestSignInCode(email));
      await store.dispatch(signIn(email, await stack.inbox.takeSignInCode(email)));
      store.dispatch(closeConnection());
    }
    return phone;
  }

  launchApp() {
    launchCount += 1;
    this.launchId = `launch-${launchCount}`;
    runningPhones.add(this);
    renderPhones();
    Object.assign(this, within(screen.getByTestId(this.launchId)));
    return this;
  }

  killApp() {
    runningPhones.delete(this);
    renderPhones();
  }

  setAirplaneMode(isEnabled) {
    this.proxy.setReachable(!isEnabled);
    this.device.network.emit(!isEnabled);
  }

  /** Waits until a complete synchronization is stored on the device. */
  waitForSynchronization() {
    return waitFor(() =>
      expect(JSON.parse(this.device.storage.entries.get('v1/events')).lastSyncedAt).not.toBeNull(),
    );
  }

  async pressControl(role, name) {
    await fireEventAsync.press(await this.findByRole(role, {name, disabled: false, busy: false}));
  }

  async pressButtons(...names) {
    for (const name of names) {
      await this.pressControl('button', name);
    }
  }

  openTab(name) {
    return this.pressControl('tab', new RegExp(`^${name}`));
  }

  async fillField(label, text) {
    await fireEventAsync.changeText(await this.findByLabelText(label), text);
  }

  async pickDateOrTime(label, value) {
    await this.pressButtons(new RegExp(`^${label}:`));
    await this.fillField('Picker value', value);
  }

  async expectText(text, waitOptions) {
    expect(await this.findAllByText(text, {}, waitOptions)).not.toHaveLength(0);
  }

  expectNoText(text) {
    return waitFor(() => expect(this.queryAllByText(text)).toHaveLength(0));
  }

  /** Resolves with the toast. */
  async expectToast(title) {
    await waitFor(() =>
      expect(this.device.showToast).toHaveBeenCalledWith(expect.objectContaining({title})),
    );
    return this.device.showToast.mock.calls.flat().find(toast => toast.title === title);
  }
}

/** Resolves with a running, synchronized app that shows the events of `account`. */
export async function launchApp(account) {
  const phone = (await TestPhone.create(account)).launchApp();
  await phone.waitForSynchronization();
  return phone;
}

/** Resolves with a running app that shows the tab `tabName` of the member's event. */
export async function openEventTab(member, tabName) {
  const phone = await launchApp(member.account);
  await phone.pressButtons(EVENT_NAME);
  await phone.openTab(tabName);
  return phone;
}
