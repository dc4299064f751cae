import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const SERVICE = 'app.muster.session';

export async function getToken() {
  const credentials = await getGenericPassword({service: SERVICE});
  return credentials ? credentials.password : null;
}

export async function setToken(token) {
  await setGenericPassword('session', token, {
    service: SERVICE,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export async function clearToken() {
  await resetGenericPassword({service: SERVICE});
}
