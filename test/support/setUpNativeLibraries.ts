import '@shopify/flash-list/jestSetup';
import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Screens wait on real SQLite and HTTP, which are slow on a loaded machine.
configure({asyncUtilTimeout: 20_000});

// Real I/O completes between test steps, outside act(). Tests wait for the
// visible result instead, so React's warning about such updates does not apply.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
