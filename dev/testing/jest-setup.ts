import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { View } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// The preset's mock of `View` lacks this method. A view has no size until a test fires `layout`.
Object.assign(View.prototype, { getBoundingClientRect: () => ({ width: 0, height: 0 }) });

// `findBy` waits for real SQL, which exceeds the default of one second on a loaded CI machine.
configure({ asyncUtilTimeout: 10_000 });

// The automatic cleanup yields to timers before it unmounts, which lets them render outside `act`.
// Importing from `pure` registers this hook first.
afterEach(cleanupAsync);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList 2.0.2's own jestSetup maps `FlashList` to a missing export. Only layout needs a mock.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
}));

// Where Node's Buffer exists, @exodus/bytes delegates to the global TextDecoder, which under Expo
// is UTF-8 only. A phone has no Buffer, so the library loads here as it does there.
jest.mock('@exodus/bytes/encoding.js', () => {
  const nodeBuffer = globalThis.Buffer;
  Object.assign(globalThis, { Buffer: undefined });
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    Object.assign(globalThis, { Buffer: nodeBuffer });
  }
});
