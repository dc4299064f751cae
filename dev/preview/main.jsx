/** The entry point of the browser preview, which hands stand-ins for the native adapters to the app. */
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createStore} from '../../src/store/createStore';
import {closeConnection, signIn} from '../../src/store/sessionActions';
import {DEMO_ACCOUNTS} from '../demo/accounts.mjs';
import {createBrowserDevice} from './createBrowserDevice';

const apiUrl = import.meta.env.API_URL;
const device = createBrowserDevice();
const root = createRoot(document.getElementById('app'));

function renderApp() {
  root.render(<App device={device} apiUrl={apiUrl} />);
}

async function signInAsDemoAccount(key) {
  const response = await fetch(`/sign-in-codes/${key}`, {method: 'POST'});
  const text = await response.text();
  if (!response.ok) {
    device.showToast({title: 'Test login failed', text});
    return;
  }

  root.render(null);
  sessionStorage.clear();
  const store = createStore({device, apiUrl});
  await store.dispatch(signIn(DEMO_ACCOUNTS[key].email, text));
  store.dispatch(closeConnection());
  renderApp();
}

for (const [key, {name, role, trade}] of Object.entries(DEMO_ACCOUNTS)) {
  const button = document.createElement('button');
  button.textContent = `${name} (${trade ? `${role}, ${trade}` : role})`;
  button.addEventListener('click', () => signInAsDemoAccount(key));
  document.getElementById('test-logins').append(button);
}
renderApp();
