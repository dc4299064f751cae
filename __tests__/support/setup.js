import '@shopify/flash-list/jestSetup';
import {setMaxListeners} from 'node:events';
import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 15_000});
// Each request in flight listens to the session's abort signal; Node warns above ten.
setMaxListeners(50);

beforeEach(() => {
  // Updates arrive from real sockets at any time, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
