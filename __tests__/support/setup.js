import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';

configure({asyncUtilTimeout: 15_000});

beforeEach(() => {
  // Updates arrive from real sockets at any time, so they cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
